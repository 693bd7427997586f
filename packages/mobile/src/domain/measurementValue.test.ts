import fc from 'fast-check';

import { parseMeasurementValue } from './measurementValue';

const SEEDED = { seed: 20270110 };

test.each([
  ['0', 0],
  ['-0', 0],
  ['-48', -48],
  ['−48', -48],
  ['+ 24', 24],
  ['12,5', 12.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['1.200', 1.2],
  [' 3/8 ', 0.375],
  ['1 1/2', 1.5],
  ['1-1/2', 1.5],
  ['-1 1/2', -1.5],
  ['1½', 1.5],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1 200', 1200],
  ['1,200,000', 1_200_000],
  ['４８', 48],
])('parses "%s" as %d', (text, value) => {
  expect(parseMeasurementValue(text)).toEqual({ value });
});

test.each([
  ['', 'Enter the value'],
  ['1,200', 'could mean 1200 or 1.2. Type'],
  ['OL', 'open circuit'],
  ['3/0', 'can’t have 0'],
  ['48 V', 'isn’t a number'],
  ['10²', 'isn’t a number'],
  ['12-15', 'isn’t a number'],
  ['1 2', 'isn’t a number'],
  ['Infinity', 'isn’t a number'],
  ['0x10', 'isn’t a number'],
  ['9999999999999', 'too large'],
])('rejects "%s" with a message that says "%s"', (text, message) => {
  expect(parseMeasurementValue(text).error).toContain(message);
});

test('any text gives a finite number or a message', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,/ -+e½') });
  fc.assert(
    fc.property(text, (input) => {
      const { value, error } = parseMeasurementValue(input);
      expect(Number.isFinite(value)).toBe(error === undefined);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test('a decimal comma reads like a decimal point', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e6, max: 1e6 }), (hundredths) => {
      const text = (hundredths / 100).toFixed(2);
      expect(parseMeasurementValue(text.replace('.', ','))).toEqual({ value: hundredths / 100 });
    }),
    SEEDED,
  );
});
