/**
 * Shortens a pack for a list row: "strip of 10 tablets" to "10 tablets",
 * "bottle of 60 ml Syrup" to "60 ml".
 */
export function formatPack(pack) {
  return pack
    .replace(/^[a-z ]+ of (?=\d)/i, '')
    .replace(/^([\d.]+ ?(?:ml|gm?))\b.*/i, '$1')
    .toLowerCase();
}
