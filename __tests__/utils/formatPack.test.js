import { formatPack } from '../../src/utils/formatPack';

it.each([
  ['strip of 10 tablets', '10 tablets'],
  ['bottle of 170 ml Oral Suspension', '170 ml'],
  ['Tube of 7.5 gm Cream', '7.5 gm'],
  ['packet of 10 granules', '10 granules'],
  ['1 vial', '1 vial'],
])('shortens %p to %p', (input, expected) => {
  expect(formatPack(input)).toBe(expected);
});
