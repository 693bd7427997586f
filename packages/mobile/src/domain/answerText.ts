import { LIMITS } from './limits';
import type { Turn } from './session';
import { truncateText } from './text';

export function formatRawText(lineTexts: string[]): string {
  return truncateText(lineTexts.join('\n'), LIMITS.RAW_TEXT_LENGTH);
}

/** Everything that the model wrote for `turn`, one line per item. */
export function formatAnswerText(turn: Turn): string {
  const lines = [
    turn.rawText,
    turn.likelyCause,
    turn.safetyNote ?? '',
    turn.calculation?.expression ?? '',
    ...turn.checks.map((check) => check.text),
    ...(turn.alternativeCauses ?? []).flatMap((item) => [item.cause, item.distinguishingSign]),
    ...turn.followUps,
  ];
  return formatRawText(lines.filter(Boolean));
}
