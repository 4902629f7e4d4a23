import { parseOtpInput } from '../../src/utils/parseOtpInput';

it.each([
  ['a typed digit', '48', '482', '482'],
  ['a deleted digit', '48', '4', '4'],
  ['a typed letter', '48', '48a', '48'],
  ['a seventh digit', '482719', '4827190', '482719'],
  ['a pasted code with a space', '', '012 345', '012345'],
  ['a code pasted after typed digits', '48', '48012345', '012345'],
  [
    'an autofilled code that starts with the typed digits',
    '48',
    '482719',
    '482719',
  ],
  ['a pasted message', '', 'Valid for 5 minutes: 012345', '012345'],
])('handles %s', (_, previousCode, text, expectedCode) => {
  expect(parseOtpInput(text, previousCode)).toBe(expectedCode);
});
