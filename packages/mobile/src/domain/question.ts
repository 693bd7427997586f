import { LIMITS } from './limits';
import { countCharacters, getLengthError } from './text';

export function getQuestionLengthError(question: string): string | undefined {
  return getLengthError(question.trim(), LIMITS.QUESTION_LENGTH);
}

export function isValidQuestion(question: string): boolean {
  const length = countCharacters(question.trim());
  return length >= LIMITS.QUESTION_MIN_LENGTH && length <= LIMITS.QUESTION_LENGTH;
}
