import { parseMobileNumber } from '../../src/utils/parseMobileNumber';

it.each([
  ['9000000001', '+919000000001'],
  ['+91 90000 00001', '+919000000001'],
  ['090000-00001', '+919000000001'],
  ['919000000001', '+919000000001'],
  ['\u202a+91 90000 00001\u202c', '+919000000001'],
  ['9190000001', '+919190000001'],
])('reads %j as %s', (text, expectedPhone) => {
  expect(parseMobileNumber(text)).toBe(expectedPhone);
});

it.each([
  '',
  '900000000',
  '90000000011',
  '5000000001',
  '+1 900 000 0001',
  '+9190000001',
])('rejects %j', text => {
  expect(parseMobileNumber(text)).toBeNull();
});
