import { formatCount } from '../../src/utils/formatCount';

it.each([
  [999, '999'],
  [1000, '1,000'],
  [99999, '99,999'],
  [100000, '1,00,000'],
  [123456789, '12,34,56,789'],
])('groups %d as %s', (input, expected) => {
  expect(formatCount(input)).toBe(expected);
});
