import { getInitials } from '../../src/utils/getInitials';

it.each([
  ['Mula Valley Pharma', 'MV'],
  ['M/s. Shah & Sons', 'SS'],
  ['medplus', 'M'],
  ['ओम मेडिकल', 'ओम'],
  ['...', ''],
])('abbreviates %p to %p', (input, expected) => {
  expect(getInitials(input)).toBe(expected);
});
