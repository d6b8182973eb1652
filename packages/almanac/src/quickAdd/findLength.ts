import { findPhrases, phrase, type Form, type Groups, type Span } from './phrases';
import { COUNT, countNamed } from './words';

interface Length {
  minutes: number;
}

const MINUTES = '(?<minutes>\\d{1,3}) ?(?:minutes?|mins?)';

const HALF_AN_HOUR = phrase('for half an hour');
const IN_HOURS = phrase(
  `for (?<hours>\\d\\d?\\.\\d\\d?|${COUNT})(?<halfBefore> and a half)? ?(?:hours?|hrs?|h)`,
  `(?:(?<halfAfter> and a half)|(?: and)? ?${MINUTES})?`,
);
const IN_MINUTES = phrase(`for ${MINUTES}`);

function readLength({ hours = '0', minutes = '0', halfBefore, halfAfter }: Groups): Length {
  const half = halfBefore || halfAfter ? 30 : 0;
  return { minutes: Math.round(countNamed(hours) * 60) + half + Number(minutes) };
}

const FORMS: Form<Length>[] = [
  { pattern: HALF_AN_HOUR, read: () => ({ minutes: 30 }) },
  { pattern: IN_HOURS, read: readLength },
  { pattern: IN_MINUTES, read: readLength },
];

/** How long it lasts, as in "for 2 hours". */
export function findLength(text: string): (Length & Span) | undefined {
  return findPhrases(text, FORMS).at(0);
}
