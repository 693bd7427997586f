import { isValidEmail, normalizeEmail, parseCodeInput } from './signIn';

test('an email address loses its case and surrounding spaces', () => {
  expect(normalizeEmail(' Pat@Example.COM ')).toBe('pat@example.com');
});

test.each(['pat@example.com', "o'neil+work@lifts.example.co.uk", 'jörg@aufzüge.example.de'])(
  '%s is a valid email address',
  (email) => expect(isValidEmail(email)).toBe(true),
);

test.each(['', 'pat', 'pat@example', 'pat@example.', 'pat @example.com', 'a@b@example.com'])(
  '"%s" is not a valid email address',
  (email) => expect(isValidEmail(email)).toBe(false),
);

test.each([
  ['a typed digit', '123', '12', '123'],
  ['a deletion', '12345', '123456', '12345'],
  ['a typed letter', '12a', '12', '12'],
  ['a pasted code with a leading zero', '012345', '', '012345'],
  ['a pasted code with a separator', ' 123-456 ', '', '123456'],
  ['a pasted sentence', 'In 10 minutes, code 123456 expires.', '', '123456'],
  ['a code pasted after typed digits', '98123456', '98', '123456'],
  ['a code pasted after a complete code', '999999123456', '999999', '123456'],
  ['a seventh keystroke', '1234567', '123456', '123456'],
])('the code field handles %s', (_name, text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
