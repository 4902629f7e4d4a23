/** Groups digits the Indian way: the last three, then pairs (12,34,567). */
export function formatCount(count) {
  return String(count).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}
