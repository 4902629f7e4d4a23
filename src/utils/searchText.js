const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

// Letters and numbers are separate tokens, so "dolo650" reads as "dolo 650".
const TOKEN_PATTERN = /[a-z]+|\d+(?:\.\d+)?/gi;

/**
 * Collapses whitespace and applies the server's limit, which counts code
 * points.
 */
export function normalizeSearchText(text) {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  return characters.slice(0, MAX_SEARCH_LENGTH).join('').trim();
}

export function isSearchable(searchText) {
  return Array.from(searchText).length >= MIN_SEARCH_LENGTH;
}

function splitIntoTokens(text) {
  return text.toLowerCase().match(TOKEN_PATTERN) ?? [];
}

/** True when every token of `searchText` starts a token of `text`. */
export function matchesSearchText(text, searchText) {
  const tokens = splitIntoTokens(text);
  const prefixes = splitIntoTokens(searchText);
  return (
    prefixes.length > 0 &&
    prefixes.every(prefix => tokens.some(token => token.startsWith(prefix)))
  );
}

function findMatchRanges(text, searchText) {
  const prefixes = splitIntoTokens(searchText).sort(
    (first, second) => second.length - first.length,
  );
  const ranges = [];
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    const match = prefixes.find(prefix =>
      token.toLowerCase().startsWith(prefix),
    );
    if (!match) {
      continue;
    }
    const previousRange = ranges.at(-1);
    if (
      previousRange &&
      /^[\s-]*$/.test(text.slice(previousRange.end, index))
    ) {
      previousRange.end = index + match.length;
    } else {
      ranges.push({ start: index, end: index + match.length });
    }
  }
  return ranges;
}

/** Splits `text` into `{text, isMatch}` segments, for highlighting. */
export function splitByMatches(text, searchText) {
  const segments = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, searchText)) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter(segment => segment.text);
}
