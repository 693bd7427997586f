import { appendText, sanitizeText, truncateText } from './text';

test('truncation does not split an emoji', () => {
  expect(truncateText('a🛗🛗', 2)).toBe('a🛗');
});

test('sanitizing removes NUL and lone surrogates and keeps pairs', () => {
  expect(sanitizeText('a\0b\uD83Dc🛗')).toBe('abc🛗');
});

test.each([
  ['', 'Car stalls'],
  ['Since Monday ', 'Since Monday Car stalls'],
])('appending to "%s" leaves one space at most', (text, expected) => {
  expect(appendText(text, ' Car stalls')).toBe(expected);
});
