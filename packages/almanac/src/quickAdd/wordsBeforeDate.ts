// Words that stand before a date and change what it means.
import type { Day } from '../days/day';
import { dayCountedFrom, STRETCH } from './dateForms';
import type { DatePhrase } from './findDate';
import { nextDayNamed } from './namedDate';
import { WORD_START } from './phrases';
import { LEAD_IN } from './words';

// "For a week from Friday" is a length, not a later day.
const COUNTING = new RegExp(
  `${WORD_START}(?<!for )(?:in )?(?:${STRETCH}|the day) (?<way>from|after|before|(?<=a week )on) $`,
);
const UNTIL = new RegExp(`${WORD_START}(?:until|till?) $`);
const OWN_LEAD_IN = new RegExp(`^${LEAD_IN}`);

/** "A week from Friday", "the day before dec 20". */
export function withCounting(date: DatePhrase, text: string, today: Day): DatePhrase {
  const [leadIn = ''] = OWN_LEAD_IN.exec(text.slice(date.from)) ?? [];
  const match = COUNTING.exec(text.slice(0, date.from) + leadIn);
  const origin = nextDayNamed(date.first, today);
  if (!match?.groups || !origin || date.last) return date;
  const day = dayCountedFrom(origin, match.groups);
  return { first: { kind: 'relative', day }, from: match.index, to: date.to };
}

/** "Until Friday" runs from today, unless the text names a single moment: "until Friday 5pm". */
export function withUntil(
  date: DatePhrase,
  text: string,
  today: Day,
  isMoment: boolean,
): DatePhrase {
  const from = text.slice(0, date.from).search(UNTIL);
  if (from < 0 || date.last) return date;
  if (isMoment) return { ...date, from };
  return { ...date, from, first: { kind: 'relative', day: today }, last: date.first };
}
