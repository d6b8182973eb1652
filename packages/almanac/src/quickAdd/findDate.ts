import type { Day } from '../days/day';
import { dateForms } from './dateForms';
import { nextRangeNamed, startsOnWeekday, type NamedDate, type NamedDates } from './namedDate';
import { CLAIMED, findPhrases, type Span } from './phrases';
import { UP_TO } from './words';

export type DatePhrase = NamedDates & Span;

type Join = (one: DatePhrase, next: DatePhrase, gap: string) => NamedDates | null;

const SIDE_BY_SIDE = /^[ .,(]*$/;
// A time may stand at either end of the range, as in "Fri 6pm to Sun 2pm".
const RANGE_GAP = new RegExp(`^\\.?(?:,? ${CLAIMED}+)?${UP_TO}(?:${CLAIMED}+ )?$`);
const ALSO_A_WORD = /^(?:sun|mon|weds?|sat)$/;

const KIND_WEIGHTS: Record<NamedDate['kind'], number> = { calendar: 32, relative: 16, weekday: 0 };
const CLUE_WEIGHTS = { severalWords: 8, onlyADate: 4, besideTime: 2, atAnEnd: 1 };

/** The phrase most likely to be the event's date, in a text whose times are already claimed. */
export function findDate(text: string, today: Day): DatePhrase | undefined {
  const singles = findPhrases(text, dateForms(today));
  const dated = joinNeighbours(singles, text, (one, next, gap) =>
    SIDE_BY_SIDE.test(gap) ? (onWeekday(one, next, today) ?? onWeekday(next, one, today)) : null,
  );
  return joinNeighbours(dated, text, asRange)
    .filter((date) => nextRangeNamed(date, today))
    .sort((one, other) => likelihood(one, text) - likelihood(other, text))
    .at(-1);
}

function joinNeighbours(dates: DatePhrase[], text: string, join: Join): DatePhrase[] {
  const joined: DatePhrase[] = [];
  for (const next of dates) {
    const one = joined.at(-1);
    const gap = text.slice(one?.to, next.from);
    const both = one && join(one, next, gap);
    const to = gap.includes('(') && text[next.to] === ')' ? next.to + 1 : next.to;
    if (both) joined.splice(-1, 1, { ...both, from: one.from, to });
    else joined.push(next);
  }
  return joined;
}

/** "Fri Jan 8" is one date. A weekday that disagrees stays in the title, where it can be seen. */
function onWeekday(date: NamedDates, { first }: NamedDates, today: Day): NamedDates | null {
  if (first.kind !== 'weekday' || date.first.kind === 'weekday') return null;
  return startsOnWeekday(date, first.weekday, today) ? date : null;
}

function asRange(one: NamedDates, next: NamedDates, gap: string): NamedDates | null {
  if (one.last || next.last || !RANGE_GAP.test(gap)) return null;
  return { first: one.first, last: next.first };
}

/** Each weight is more than all those below it together. */
function likelihood({ first, from, to }: DatePhrase, text: string): number {
  const words = text.slice(from, to);
  const surroundings = text.slice(Math.max(0, from - 2), to + 2);
  return (
    KIND_WEIGHTS[first.kind] +
    (/[ -]/.test(words) ? CLUE_WEIGHTS.severalWords : 0) +
    (ALSO_A_WORD.test(words) ? 0 : CLUE_WEIGHTS.onlyADate) +
    (surroundings.includes(CLAIMED) ? CLUE_WEIGHTS.besideTime : 0) +
    (from === 0 || to === text.length ? CLUE_WEIGHTS.atAnEnd : 0)
  );
}
