export type ParsedValue = { value: number; error?: never } | { value?: never; error: string };

const MAX_MAGNITUDE = 1e12;
const MAX_TEXT_LENGTH = 24;

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
/** One comma before exactly three digits: a thousands separator or a decimal comma. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_OR_SPACE_GROUPED = /^[1-9]\d{0,2}([. ]\d{3})+(,\d+)?$/;
const OPEN_CIRCUIT = /^([o0]\.?l\.?|open)$/i;

function normalizeInput(text: string): string {
  // The space keeps "1½" from becoming "11/2" when NFKC expands the fraction.
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[²³¹⁰-₉]/g, '^')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseMagnitude(text: string): ParsedValue {
  if (AMBIGUOUS_COMMA.test(text)) {
    const [asInteger, asDecimal] = [text.replace(',', ''), Number(text.replace(',', '.'))];
    return { error: `“${text}” could mean ${asInteger} or ${asDecimal}. Type the one you mean.` };
  }
  if (DECIMAL.test(text)) return { value: Number(text.replace(',', '.')) };
  if (COMMA_GROUPED.test(text)) return { value: Number(text.replaceAll(',', '')) };
  if (POINT_OR_SPACE_GROUPED.test(text)) {
    return { value: Number(text.replace(/[. ]/g, '').replace(',', '.')) };
  }

  const fraction = FRACTION.exec(text);
  if (!fraction) {
    return {
      error: 'That isn’t a number. Type it like 48, -12.5 or 1 1/2, and pick the unit below.',
    };
  }
  const [, whole = '0', numerator, denominator] = fraction;
  if (Number(denominator) === 0) return { error: 'A fraction can’t have 0 on the bottom.' };
  return { value: Number(whole) + Number(numerator) / Number(denominator) };
}

/** Parses a reading as a mechanic types it: "-48", "12,5", "3/8", "1 1/2". */
export function parseMeasurementValue(input: string): ParsedValue {
  const text = normalizeInput(input);
  if (text === '') return { error: 'Enter the value you measured.' };
  if (OPEN_CIRCUIT.test(text)) {
    return { error: 'An open circuit has no number. Add it as an observation instead.' };
  }
  if (text.length > MAX_TEXT_LENGTH) return { error: 'That value has too many characters.' };

  const magnitude = parseMagnitude(text.replace(/^[+-] ?/, ''));
  if (magnitude.error !== undefined) return magnitude;
  if (magnitude.value >= MAX_MAGNITUDE) return { error: 'That value is too large.' };
  const isNegative = text.startsWith('-') && magnitude.value !== 0;
  return { value: isNegative ? -magnitude.value : magnitude.value };
}
