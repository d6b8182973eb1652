import { CLAIMED, withClaimed, type Span } from './phrases';

const SEPARATOR = '[ ,;:@|/·\\-\\u2010-\\u2015，、；：]';
const CUTS = `${CLAIMED}(?:${SEPARATOR}|[.${CLAIMED}])*`;
const BRACKETED_CUT = new RegExp(`[(\\[（"“]${CUTS}(?<! )[)\\]）"”]`, 'g');
const CUT_WITH_PUNCTUATION = new RegExp(
  `${SEPARATOR}*${CLAIMED}(?:${CLAIMED}|(?!(?<= )[-@]\\w)${SEPARATOR}|[.!?](?!\\w)|[。！？])*`,
  'g',
);

/** The text as typed, less the spans and the punctuation that only set them apart. */
export function titleWithout(text: string, spans: Span[]): string {
  return withClaimed(text, spans)
    .replace(BRACKETED_CUT, CLAIMED)
    .replace(CUT_WITH_PUNCTUATION, ' ')
    .trim();
}
