import * as v from 'valibot';

export const TITLE_LIMIT = 200;

/** Keeps a stored record far below the 2 MB that Android can read back in one row. */
export const NOTE_LIMIT = 10_000;

/** Counts code points, so an emoji or a rare Han character counts once. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** Spaces, and characters that print nothing: soft hyphens, zero-width marks and fillers. */
const NOTHING_TO_SEE = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]*$/;

export function isBlank(text: string): boolean {
  return NOTHING_TO_SEE.test(text);
}

export function fitsIn(limit: number, text: string): boolean {
  return text.length <= limit || characterCount(text) <= limit;
}

function textUpTo(limit: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => fitsIn(limit, text)),
  );
}

/** An id becomes part of a storage key and of a file name, so it holds no separators. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const ShortTextSchema = textUpTo(TITLE_LIMIT);

export const TitleSchema = v.pipe(ShortTextSchema, v.nonEmpty());

export const NoteSchema = textUpTo(NOTE_LIMIT);
