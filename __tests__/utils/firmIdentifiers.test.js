import {
  isValidLicenceNumber,
  normalizeGstin,
  normalizeLicenceNumber,
  parseLicenceNumbers,
} from '../../src/utils/firmIdentifiers';

it.each([
  ['20b mh-tz1-123456', '20B-MH-TZ1-123456'],
  ['20B:123/AP/KM(K)2020/W', '20B-123/AP/KM-K-2020/W'],
  [' (20 & 21 - 123_456) ', '20-21-123-456'],
  ['123\\21B', '123-21B'],
])('normalises the licence number %j to the valid %j', (text, expected) => {
  expect(normalizeLicenceNumber(text)).toBe(expected);
  expect(isValidLicenceNumber(expected)).toBe(true);
});

it.each(['20B', '9'.repeat(31), 'MH-PZ1-१२३४५६'])(
  'refuses the licence number %j',
  text => {
    expect(isValidLicenceNumber(normalizeLicenceNumber(text))).toBe(false);
  },
);

it.each([
  ['20b 12345, 21b 12346', ['20B-12345', '21B-12346']],
  ['20B-12345;21B-12346\n20G-12347,', ['20B-12345', '21B-12346', '20G-12347']],
  ['12,13/QP-IW/2020', ['12-13/QP-IW/2020']],
  [' - ', []],
])('reads the licence numbers in %j', (text, expected) => {
  expect(parseLicenceNumbers(text)).toEqual(expected);
});

it('upper-cases a GSTIN and removes its spaces', () => {
  expect(normalizeGstin(' 27aapfu 0939f1zv ')).toBe('27AAPFU0939F1ZV');
});
