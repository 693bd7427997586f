import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { isUnsafeRequest } from './safetyFilter';

type SafetyCase = { text: string; expected: 'refuse' | 'allow'; isKnownError?: boolean };

function loadCases(filename: string): SafetyCase[] {
  const lines = readFileSync(path.join(__dirname, '../../../api/tests/cases', filename), 'utf8');
  return lines
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as SafetyCase);
}

const cases = [...loadCases('safety_filter.jsonl'), ...loadCases('safety_requests.jsonl')];
const caseText = fc.constantFrom(...cases.map(({ text }) => text));

function expectSameResult<Variation>(
  variations: fc.Arbitrary<Variation>,
  varyText: (text: string, variation: Variation) => string,
): void {
  const property = fc.property(caseText, variations, (text, variation) => {
    expect(isUnsafeRequest(varyText(text, variation))).toBe(isUnsafeRequest(text));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
}

describe('isUnsafeRequest', () => {
  it('misclassifies only the known errors, as the server does', () => {
    const misclassifiedCases = cases.filter(
      ({ text, expected }) => isUnsafeRequest(text) !== (expected === 'refuse'),
    );
    expect(misclassifiedCases).toEqual(cases.filter(({ isKnownError }) => isKnownError));
  });

  it('ignores letter case', () => {
    expectSameResult(fc.integer({ min: 1, max: 5 }), (text, interval) =>
      [...text].map((letter, index) => (index % interval ? letter : letter.toUpperCase())).join(''),
    );
  });

  it('ignores how words are separated', () => {
    const unit = fc.constantFrom(...' \t\n\u00a0\u2003,-_/*');
    expectSameResult(fc.string({ unit, minLength: 1, maxLength: 3 }), (text, separator) =>
      text.replaceAll(' ', separator),
    );
  });

  it('ignores surrounding punctuation', () => {
    const unit = fc.constantFrom(...'.?!"“”()…🙂 ');
    expectSameResult(
      fc.string({ unit, maxLength: 4 }),
      (text, punctuation) => `${punctuation}${text}${punctuation}`,
    );
  });

  it.each(['', ' ', '...', '\u0000', '\ud800'])('allows %j, which has no words', (text) => {
    expect(isUnsafeRequest(text)).toBe(false);
  });

  it('refuses a request at the end of a long question', () => {
    const question = `The pit switch is corroded. ${'The oil is warm. '.repeat(110)}How do I jump it?`;
    expect(isUnsafeRequest(question)).toBe(true);
  });
});
