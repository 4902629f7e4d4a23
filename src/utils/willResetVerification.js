import { removeWhitespace } from './firmIdentifiers';

/** What the verified badge vouches for, ignoring order, letter case and spacing. */
function serializeVerifiedFacts({ name, type, cityId, licenceNumbers }) {
  const compactNumbers = licenceNumbers.map(number => number.replace(/-/g, ''));
  return JSON.stringify([
    removeWhitespace(name).toLowerCase(),
    type,
    cityId,
    [...new Set(compactNumbers)].sort(),
  ]);
}

/**
 * Predicts whether saving `firmInput` takes the verified badge from `firm`, which
 * is null before Firm setup.
 */
export function willResetVerification(firm, firmInput) {
  return (
    firm?.verification === 'verified' &&
    serializeVerifiedFacts(firm) !== serializeVerifiedFacts(firmInput)
  );
}
