import { formatRupees } from '../../src/utils/formatRupees';

it.each([
  [0, '₹0.00'],
  [5, '₹0.05'],
  [13420, '₹134.20'],
  [123450, '₹1,234.50'],
  [43600000, '₹4,36,000.00'],
])('formats %d paise as %s', (input, expected) => {
  expect(formatRupees(input)).toBe(expected);
});
