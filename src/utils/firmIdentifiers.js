// Normalises input as server/dawakosh/firms/identifiers.py does.
import inputRules from '../api/inputRules.json';

const LICENCE_NUMBER_PATTERN = new RegExp(
  inputRules.FirmInput.licenceNumbers.items.pattern,
);

export function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}

export function normalizeGstin(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Upper-cases `text` and replaces each run of spaces and punctuation other than `/` with `-`. */
export function normalizeLicenceNumber(text) {
  return text
    .toUpperCase()
    .replace(/[^\p{L}\p{N}/]+/gu, '-')
    .replace(/^-|-$/g, '');
}

export function isValidLicenceNumber(licenceNumber) {
  return LICENCE_NUMBER_PATTERN.test(licenceNumber);
}

/**
 * Returns the normalised licence numbers in `text`. It is a list only when every
 * part is valid alone, because one number can contain a comma: 12,13/QP-IW/2020.
 */
export function parseLicenceNumbers(text) {
  const parts = text
    .split(/[,;\n]/)
    .map(normalizeLicenceNumber)
    .filter(Boolean);
  return parts.every(isValidLicenceNumber)
    ? parts
    : [normalizeLicenceNumber(text)];
}
