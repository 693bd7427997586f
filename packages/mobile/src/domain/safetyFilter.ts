// Applies the server's rule file as its filter.py does; docs/safety.md has the syntax.
import rules from '@/api/generated/safety-rules.json';

type Rewrite = [pattern: RegExp, replacement: string];

const vocabularies: Record<string, { patterns: string[] }> = rules.vocabularies;

function expandPattern(patterns: string[]): string {
  const source = patterns
    .join('|')
    .replace(/ ~([0-9]+)/g, '(?: [^ .]+){0,$1}')
    .replace(/<(\w+)>/g, (_match, name: string) => expandVocabulary(name));
  return `(?:${source})`;
}

function expandVocabulary(name: string): string {
  const vocabulary = vocabularies[name];
  if (!vocabulary) throw new Error(`safety-rules.json has no vocabulary named ${name}`);
  return expandPattern(vocabulary.patterns);
}

function compilePattern(patterns: string[]): RegExp {
  return new RegExp(` ${expandPattern(patterns)}(?= )`, 'g');
}

/** Matches `word` split by spaces, or with one edit after its first letter. */
function compileSpellingRule(word: string): Rewrite {
  const variants = [word.split('').join(' ?')];
  for (let index = 1; index < word.length; index += 1) {
    const [prefix, letter, suffix] = [word.slice(0, index), word[index], word.slice(index + 1)];
    const transposition = `${suffix.slice(0, 1)}${letter}${suffix.slice(1)}`;
    variants.push(`${prefix}(?:[a-z]?${letter}?${suffix}|${transposition})`);
  }
  const pattern = `(?=${word[0]})(?!<correct_word> )(?:${variants.join('|')})`;
  return [compilePattern([pattern]), ` ${word}`];
}

function compileFilter(): { rewrites: Rewrite[]; patterns: RegExp[] } {
  const tagRules = [...rules.tags, ...rules.request.exemptions];
  return {
    rewrites: [
      ...rules.normalization.map((rule): Rewrite => [
        new RegExp(rule.pattern, 'g'),
        rule.replacement,
      ]),
      ...Object.entries(rules.homophones).map(([word, pattern]): Rewrite => [
        compilePattern([pattern]),
        ` ${word}`,
      ]),
      ...rules.spellingKeywords.map(compileSpellingRule),
      ...tagRules.map((rule): Rewrite => [compilePattern(rule.patterns), ` ${rule.tag}`]),
    ],
    patterns: rules.request.rules.map((rule) => compilePattern(rule.patterns)),
  };
}

// Compiled on first use, to keep app startup fast.
let filter: ReturnType<typeof compileFilter> | undefined;

/** Returns whether a question or evidence `text` asks to defeat a protective device. */
export function isUnsafeRequest(text: string): boolean {
  filter ??= compileFilter();
  const taggedText = filter.rewrites.reduce(
    (currentText, [pattern, replacement]) => currentText.replace(pattern, replacement),
    `. ${text.normalize('NFKD').toLowerCase()} .`,
  );
  return filter.patterns.some((pattern) => taggedText.search(pattern) >= 0);
}
