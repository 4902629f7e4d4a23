/** Groups digits the Indian way: the last three, then pairs (12,34,567). */
export function formatCount(count) {
  return String(count).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
}

/** Builds the options of a plural string that shows `formattedCount`. */
export function buildCountOptions(count) {
  return { count, formattedCount: formatCount(count) };
}
