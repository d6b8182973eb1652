/** A stretch of the typed text. `to` is just past its last character. */
export interface Span {
  from: number;
  to: number;
}

export type Groups = Partial<Record<string, string>>;

/** One way to write something, and how to read it. Reading gives null for a false alarm. */
export interface Form<Meaning> {
  pattern: RegExp;
  read: (groups: Groups) => Meaning | null;
}

/** Stands in for each character that a phrase has claimed, so that positions never move. */
export const CLAIMED = '\uffff';

// Only Latin letters join a word, since other scripts may set a date against a title with no space.
const WORD_CHARACTER = '[a-z0-9_\\u00c0-\\u024f\\u0300-\\u036f\\u1e00-\\u1eff]';

export const WORD_START = `(?<!${WORD_CHARACTER})`;
export const WORD_END = `(?!${WORD_CHARACTER}|'s)`;

/** A pattern that matches whole words only. */
export function phrase(...parts: string[]): RegExp {
  return new RegExp(`${WORD_START}(?:${parts.join('')})${WORD_END}`, 'g');
}

/** Finds every phrase, in the order typed. Where two forms overlap, the earlier form wins. */
export function findPhrases<Meaning>(text: string, forms: Form<Meaning>[]): (Meaning & Span)[] {
  const found: (Meaning & Span)[] = [];
  for (const { pattern, read } of forms) {
    for (const match of withClaimed(text, found).matchAll(pattern)) {
      const meaning = read(match.groups ?? {});
      if (meaning) found.push({ ...meaning, from: match.index, to: match.index + match[0].length });
    }
  }
  return found.sort((one, other) => one.from - other.from);
}

export function withClaimed(text: string, spans: Span[]): string {
  return spans.reduce(
    (rest, { from, to }) => rest.slice(0, from) + CLAIMED.repeat(to - from) + rest.slice(to),
    text,
  );
}
