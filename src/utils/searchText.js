export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

/** Collapses whitespace and applies the server's length limit, which counts code points. */
export function normalizeSearchText(text) {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  return characters.slice(0, MAX_SEARCH_LENGTH).join('').trim();
}
