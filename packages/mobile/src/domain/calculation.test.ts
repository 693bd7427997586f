import { formatCalculationResult, formatExpression, formatResultValue } from './calculation';

test.each([
  [300.022, '300.0'],
  [1.602212, '1.602'],
  [0.00123456, '0.001235'],
  [123456.7, '123457'],
  [-40, '-40.00'],
])('formats the result %d as %s', (value, expected) => {
  expect(formatResultValue(value)).toBe(expected);
});

test.each([
  ['pi*D*n/roping', 'π × D × n ÷ roping'],
  ['v**2/(2*g)', 'v² ÷ (2 × g)'],
  ['x**2.5', 'x^2.5'],
  ['car+rate-load', 'car + rate − load'],
  ['sqrt(3)*V*1e-3', '√(3) × V × 1e-3'],
])('writes %s as %s', (expression, expected) => {
  expect(formatExpression(expression)).toBe(expected);
});

test('a calculation without a value says that it could not be computed', () => {
  const calculation = { expression: 'D+n', inputs: [], resultUnit: 'm', value: null };
  expect(formatCalculationResult(calculation)).toBe('Could not be computed');
});
