import type { Calculation } from './session';

const SIGNIFICANT_DIGIT_COUNT = 4;

/** Rounds to four significant digits, but never drops a digit before the decimal point. */
export function formatResultValue(value: number): string {
  const options =
    Math.abs(value) >= 10 ** SIGNIFICANT_DIGIT_COUNT
      ? { maximumFractionDigits: 0 }
      : {
          minimumSignificantDigits: SIGNIFICANT_DIGIT_COUNT,
          maximumSignificantDigits: SIGNIFICANT_DIGIT_COUNT,
        };
  return value.toLocaleString('en-US', { ...options, useGrouping: false });
}

/** Writes an expression as on paper: "pi*D**2/4" becomes "π × D² ÷ 4". */
export function formatExpression(expression: string): string {
  return expression
    .replace(/\s+/g, '')
    .replaceAll('**', '^')
    .replace(/\^2(?![\d.^e])/g, '²')
    .replace(/\^3(?![\d.^e])/g, '³')
    .replace(/\bpi\b/g, 'π')
    .replace(/\bsqrt\b/g, '√')
    .replaceAll('*', ' × ')
    .replaceAll('/', ' ÷ ')
    .replace(/([\wπ)²³])(?<!\b[\d.]+e)([+-])/g, '$1 $2 ')
    .replaceAll(' - ', ' − ');
}

export function formatCalculationInput(input: Calculation['inputs'][number]): string {
  return `${input.value} ${input.unit}`.trim();
}

/** The result with its unit, or the statement that there is none. */
export function formatCalculationResult({ value, resultUnit }: Calculation): string {
  if (value === null) return 'Could not be computed';
  return `${formatResultValue(value)} ${resultUnit}`.trim();
}

export function getVerificationNote({ value }: Calculation): string {
  return value === null
    ? 'The formula is invalid or its units don’t agree. Check your figures and units, and ask again.'
    : 'Arithmetic and units recomputed. Verify the formula and inputs.';
}
