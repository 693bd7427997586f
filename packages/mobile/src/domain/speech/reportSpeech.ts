import { formatExpression, formatResultValue } from '../calculation';
import {
  DISCLAIMER,
  KIND_TEXT,
  REFUSAL_REMINDER,
  REFUSAL_TITLE,
  SECTION_HEADINGS,
} from '../labels';
import type { Calculation, RequestKind, Turn } from '../session';
import { formatCount } from '../text';
import { verbalizeUnit } from './unitWords';
import { verbalizeText } from './verbalize';

function describeQuantity(value: string, unit: string): string {
  return `${value} ${verbalizeUnit(unit, value !== '1')}`;
}

function describeCalculation({ value, resultUnit, expression, inputs }: Calculation): string[] {
  const formula = formatExpression(expression)
    .replaceAll('(', ' open bracket, ')
    .replaceAll(')', ', close bracket ')
    .replaceAll('_', ' ');
  return [
    value === null
      ? 'The result could not be computed'
      : describeQuantity(formatResultValue(value), resultUnit),
    `Formula: ${formula}`,
    ...inputs.map(
      (input) =>
        `${input.label}, ${input.symbol}: ${describeQuantity(String(input.value), input.unit)}`,
    ),
    'Verify the formula and inputs',
  ];
}

function createSection(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? [heading, ...lines] : [];
}

function listReportLines(turn: Turn, kind: RequestKind): string[] {
  if (turn.state === 'refused') return [REFUSAL_TITLE, REFUSAL_REMINDER];
  const { leadHeading, checksHeading } = KIND_TEXT[kind];
  const itemName = kind === 'howto' ? 'Step' : 'Check';
  const checks = turn.checks.map((check, index) => `${itemName} ${index + 1}: ${check.text}`);
  if (turn.withheldCheckCount) {
    checks.push(`${formatCount(turn.withheldCheckCount, 'check')} withheld for safety`);
  }
  const alternativeCauses = (turn.alternativeCauses ?? []).flatMap((alternative) => [
    alternative.cause,
    alternative.distinguishingSign,
  ]);
  return [
    leadHeading,
    ...(turn.calculation ? describeCalculation(turn.calculation) : []),
    turn.likelyCause,
    ...createSection(SECTION_HEADINGS.safetyNote, turn.safetyNote ? [turn.safetyNote] : []),
    ...createSection(checksHeading, checks),
    ...createSection(SECTION_HEADINGS.alternativeCauses, alternativeCauses),
    ...createSection(SECTION_HEADINGS.followUps, turn.followUps),
    DISCLAIMER,
  ];
}

/** The report as spoken text. Each line ends in punctuation, where a speech engine pauses. */
export function createReportSpeech(turn: Turn, kind: RequestKind): string {
  return listReportLines(turn, kind)
    .map(verbalizeText)
    .filter(Boolean)
    .map((line) => (/[.?!]$/.test(line) ? line : `${line}.`))
    .join('\n');
}
