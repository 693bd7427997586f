import { getQuestionLengthError, isValidQuestion } from './question';

test.each([
  ['empty', '', false],
  ['two characters after trimming', '  ab \n', false],
  ['two emoji', '🛗🛗', false],
  ['three characters', 'abc', true],
  ['2,000 emoji', '🛗'.repeat(2000), true],
  ['2,001 characters', 'a'.repeat(2001), false],
])('validates a question that is %s', (_description, question, expected) => {
  expect(isValidQuestion(question)).toBe(expected);
});

test('the length error says how much to cut', () => {
  expect(getQuestionLengthError('a'.repeat(2003))).toBe(
    'Too long by 3 characters. The limit is 2,000.',
  );
});
