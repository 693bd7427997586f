import { collapseWhitespace } from '../text';
import { UNIT_PATTERN, verbalizeUnit } from './unitWords';

const NUMBER_PATTERN = String.raw`\d+ \d+/\d+|\d+/\d+|\d+(?:[.,]\d+)*|\.\d+`;
/** A number that is not part of a name such as "K1" or "A17.1", and the unit after it. */
const QUANTITY = new RegExp(
  String.raw`(?<![\w.,])(${NUMBER_PATTERN}) ?(${UNIT_PATTERN})(?![\w'’])`,
  'g',
);
/** Before a number, these make it an identifier: "terminal 4A", "floor 3 in both directions". */
const IDENTIFIER_NOUN =
  /\b(?:car|unit|floor|landing|level|step|terminal|pin|wire|relay|contactor|input|output|code|fault|error)s? (?:\d+ (?:and|or|to) )?$/i;
const IDENTIFIER_CONTEXT_LENGTH = 30;
/** After "in", these make it a preposition. */
const PREPOSITION_OBJECT =
  /^ (?:the|an?|both|either|each|one|this|that|its|your|any|all|order|series|parallel|turn|place|\d+)\b/;

const DENOMINATOR_NAMES: Record<string, string> = {
  2: 'half',
  3: 'third',
  4: 'quarter',
  8: 'eighth',
  16: 'sixteenth',
  32: 'thirty-second',
  64: 'sixty-fourth',
};

/** Applied before units are spoken, while a unit symbol still follows its number. */
const NUMBER_REPLACEMENTS: [RegExp, string][] = [
  // The ohm and micro signs have look-alike Greek letters, which the unit table uses.
  [/\u2126/g, 'Ω'],
  [/\u00B5/g, 'μ'],
  [/(\d)″|(\d\/\d+)["”]/g, '$1$2 in'],
  [new RegExp(String.raw`(?<![\w.-])([\d.]+)[-–](?=[\d.]+ ?${UNIT_PATTERN}(?!\w))`, 'g'), '$1 to '],
  [/(\d)-(?=\d\/\d)/g, '$1 '],
  [/(?<![^\s(])[-−](?=\.?\d)/g, 'minus '],
  [/\b(\d+):(\d)\b/g, '$1 to $2'],
];

const SYMBOL_WORDS: [RegExp, string][] = [
  [/\+\/-|±/g, 'plus or minus'],
  [/<=|≤/g, 'at most'],
  [/>=|≥/g, 'at least'],
  [/->|→/g, 'to'],
  [/</g, 'less than'],
  [/>/g, 'more than'],
  [/[≈~]/g, 'about'],
  [/=/g, 'equals'],
  [/²|\^2(?![\d.])/g, 'squared'],
  [/³|\^3(?![\d.])/g, 'cubed'],
  [/\^/g, 'to the power of'],
  [/[×·]| \* /g, 'times'],
  [/÷| \/ /g, 'divided by'],
  [/\+/g, 'plus'],
  [/−/g, 'minus'],
  [/√/g, 'the square root of'],
  [/π/g, 'pi'],
  [/Δ/g, 'delta'],
  [/Ω/g, 'ohms'],
  [/%/g, 'percent'],
  [/&/g, 'and'],
  [/#(?=\d)/g, 'number'],
];

function verbalizeQuantity(number: string, unit: string): string {
  const [, whole, numerator, denominator = ''] = /^(?:(\d+) )?(\d+)\/(\d+)$/.exec(number) ?? [];
  const denominatorName = DENOMINATOR_NAMES[denominator];
  if (!denominatorName || Number(numerator) >= Number(denominator)) {
    // A pair such as "208/120 V" is not a fraction.
    return `${number.replace('/', ', ')} ${verbalizeUnit(unit, number !== '1')}`;
  }
  const fraction = `${numerator} ${denominatorName}${numerator === '1' ? '' : 's'}`;
  return whole
    ? `${whole} and ${fraction} ${verbalizeUnit(unit, true)}`
    : `${fraction} ${verbalizeUnit(unit, false)}`;
}

function replaceQuantities(text: string): string {
  return text.replace(QUANTITY, (match, number: string, unit: string, index: number) => {
    const textBefore = text.slice(Math.max(0, index - IDENTIFIER_CONTEXT_LENGTH), index);
    const isAmbiguous = unit === 'in' || (/^[A-Za-z]$/.test(unit) && !match.includes(' '));
    if (isAmbiguous && IDENTIFIER_NOUN.test(textBefore)) return match;
    if (unit === 'in' && PREPOSITION_OBJECT.test(text.slice(index + match.length))) return match;
    return verbalizeQuantity(number, unit);
  });
}

/** Rewrites units, fractions and symbols as words, which speech engines skip or spell out. */
export function verbalizeText(text: string): string {
  const normalizedText = NUMBER_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    collapseWhitespace(text),
  );
  const spokenText = SYMBOL_WORDS.reduce(
    (result, [pattern, words]) => result.replace(pattern, ` ${words} `),
    replaceQuantities(normalizedText),
  );
  return collapseWhitespace(spokenText).replace(/ (?=[.,;:?)](?!\d))/g, '');
}
