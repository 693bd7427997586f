import fc from 'fast-check';

import { sanitizeText } from './text';
import { splitIntoChunks } from './textChunks';

describe('splitIntoChunks', () => {
  it.each([
    ['a line end', 'One. Two\nThree four', ['One. Two', 'Three four']],
    ['a sentence end', 'One. Two three four', ['One.', 'Two three four']],
    ['a word end', 'One two three four', ['One two three', 'four']],
  ])('splits at %s', (_name, text, expectedChunks) => {
    expect(splitIntoChunks(text, 15)).toEqual(expectedChunks);
  });

  it('keeps every character whole and in order, within maxLength', () => {
    const text = fc.string({ unit: fc.constantFrom('a', '.', ' ', '\n', '🛗'), maxLength: 80 });
    fc.assert(
      fc.property(text, fc.integer({ min: 2, max: 20 }), (input, maxLength) => {
        const chunks = splitIntoChunks(input, maxLength);
        expect(chunks.filter((chunk) => chunk === '' || chunk.length > maxLength)).toEqual([]);
        expect(chunks.map(sanitizeText).join('').replace(/\s/g, '')).toBe(input.replace(/\s/g, ''));
      }),
      { seed: 1 },
    );
  });
});
