// With the `u` flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Counts Unicode code points, as the server does. `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : [...text].slice(0, maxLength).join('');
}

/** Removes NUL and unpaired surrogates, which the server rejects. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Lowercases `text` and removes its accents, for comparison. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function appendText(text: string, addition: string): string {
  return `${text.trimEnd()} ${addition.trim()}`.trimStart();
}

/** Joins the non-blank `parts` with a middle dot: "Elevator · Car 2". */
export function joinLabels(...parts: (string | null | undefined)[]): string {
  return parts
    .map((part) => part?.trim())
    .filter(Boolean)
    .join(' · ');
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns the message for the user when `text` exceeds `maxLength`, otherwise undefined. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  if (excessCount <= 0) return undefined;
  const limit = maxLength.toLocaleString('en-US');
  return `Too long by ${formatCount(excessCount, 'character')}. The limit is ${limit}.`;
}
