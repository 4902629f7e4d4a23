import { formatPhone } from '../../src/utils/formatPhone';

it.each([
  ['+919000000001', '+91 90000 00001'],
  ['+912024450000', '+91 20 2445 0000'],
  ['18001234567', '1800 123 4567'],
  ['1800123456', '1800 123 456'],
  ['+442079460000', '+442079460000'],
])('formats %s as %s', (input, expected) => {
  expect(formatPhone(input)).toBe(expected);
});
