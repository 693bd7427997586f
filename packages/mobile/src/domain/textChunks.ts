/** In order of preference: a line end, a sentence end, a word end. */
const SEPARATORS = ['\n', '. ', ' '];

function findChunkLength(text: string, maxLength: number): number {
  if (text.length <= maxLength) return text.length;
  const prefix = text.slice(0, maxLength);
  for (const separator of SEPARATORS) {
    const index = prefix.lastIndexOf(separator);
    if (index > 0) return index + separator.length;
  }
  const splitsSurrogatePair = maxLength > 1 && /[\uD800-\uDBFF]$/.test(prefix);
  return splitsSurrogatePair ? maxLength - 1 : maxLength;
}

/** Splits `text` into non-blank chunks of at most `maxLength` UTF-16 code units. */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainingText = text.trim();
  while (remainingText) {
    const chunkLength = findChunkLength(remainingText, maxLength);
    chunks.push(remainingText.slice(0, chunkLength).trimEnd());
    remainingText = remainingText.slice(chunkLength).trimStart();
  }
  return chunks;
}
