/** `items` are `[name, quantity]` pairs. */
export function buildStockReport(items) {
  return ['Item,Qty', ...items.map(item => item.join(','))].join('\n');
}

export async function fetchListedNames(member) {
  const { items } = await member.httpClient.get('/me/stock');
  return items.map(({ medicine }) => medicine.name);
}
