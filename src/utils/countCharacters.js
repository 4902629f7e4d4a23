/** Counts as the server does: code points, without the surrounding whitespace. */
export function countCharacters(text) {
  return Array.from(text.trim()).length;
}
