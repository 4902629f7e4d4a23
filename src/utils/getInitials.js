const MESSRS_PREFIX = /^m\/s\b/i;
const WORD_SEPARATOR = /[\s&.,()"/-]+/;

/** The first letters of the first two words of a firm's name. */
export function getInitials(name) {
  return name
    .replace(MESSRS_PREFIX, '')
    .split(WORD_SEPARATOR)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => Array.from(word)[0].toUpperCase())
    .join('');
}
