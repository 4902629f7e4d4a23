export async function fetchStockSummary(httpClient, { signal } = {}) {
  const { totalCount, updatedAt } = await httpClient.get('/me/stock', {
    params: { limit: 1 },
    signal,
  });
  return { totalCount, updatedAt };
}
