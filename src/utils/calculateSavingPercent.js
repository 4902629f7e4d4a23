/**
 * How much cheaper `substitutePrice` is than `originalPrice` (both `{paise, unit}`),
 * as a whole percentage: negative when it is dearer, null when they cannot be compared.
 */
export function calculateSavingPercent(originalPrice, substitutePrice) {
  if (!originalPrice?.paise || originalPrice.unit !== substitutePrice?.unit) {
    return null;
  }
  const percent = Math.round(
    (100 * (originalPrice.paise - substitutePrice.paise)) / originalPrice.paise,
  );
  // Rounding must not describe a priced medicine as free.
  return Math.min(percent, 99);
}
