import { z } from 'zod';

import { LIMITS } from './limits';

export const CODE_LENGTH = LIMITS.SIGN_IN_CODE_LENGTH;

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).regex(/@.+\..{2,}$/);
const CODE_IN_TEXT = new RegExp(`(?:\\d[ -]?){${CODE_LENGTH - 1}}\\d(?!\\d)`);

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Catches a typing error before a request. The server applies the full rules. */
export function isValidEmail(email: string): boolean {
  return emailSchema.safeParse(email).success;
}

/** Returns the code after an edit of the field: typed digits, or the code in pasted text. */
export function parseCodeInput(text: string, previousCode: string): string {
  const isExtraKeystroke = previousCode.length === CODE_LENGTH && text.length === CODE_LENGTH + 1;
  if (isExtraKeystroke) return previousCode;
  const code = CODE_IN_TEXT.exec(text)?.[0] ?? text;
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
