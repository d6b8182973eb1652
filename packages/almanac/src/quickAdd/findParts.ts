import type { Day } from '../days/day';
import type { Settings } from '../settings/settings';
import type { Times } from './clockReading';
import { findDate, type DatePhrase } from './findDate';
import { findLength } from './findLength';
import { findTimes, type TimePhrase } from './findTimes';
import { findWeekdays, type WeekdaysPhrase } from './findWeekdays';
import { withClaimed, type Span } from './phrases';
import { withCounting, withUntil } from './wordsBeforeDate';

/** What a line says about when. */
export interface Parts {
  date?: DatePhrase;
  weekdays?: WeekdaysPhrase;
  times?: Times;
  /** Where it says so. The rest is the title. */
  spans: Span[];
}

export function findParts(text: string, today: Day, clock: Settings['clock']): Parts {
  const allTimes = findTimes(text, clock);
  const untimed = withClaimed(text, allTimes);
  const weekdays = findWeekdays(untimed, today);
  const rest = weekdays ? withClaimed(untimed, [weekdays]) : untimed;

  const bareDate = findDate(rest, today);
  const isMoment = allTimes.length > 0 && !weekdays;
  const date = bareDate && withUntil(withCounting(bareDate, rest, today), rest, today, isMoment);

  const { times, spans } = hoursOf(timesMeant(allTimes, date), rest);
  const daySpans = [date, weekdays].filter((span) => span !== undefined);
  return { date, weekdays, times, spans: [...daySpans, ...spans] };
}

/** A range of days may have a time at each end. Otherwise "7pm" is a surer time than "3:16". */
function timesMeant(times: TimePhrase[], date: DatePhrase | undefined): TimePhrase[] {
  if (date?.last) return times.slice(0, 2);
  const sure = times.filter((time) => time.namesHalfOfDay);
  return (sure.length > 0 ? sure : times).slice(0, 1);
}

/** A length such as "for 2 hours" counts only beside a start that has no end. */
function hoursOf(phrases: TimePhrase[], text: string): Pick<Parts, 'times' | 'spans'> {
  const first = phrases.at(0);
  if (!first) return { spans: [] };
  const { start } = first;
  const end = phrases.at(1)?.start ?? first.end;
  const length = end === undefined && findLength(text);
  if (!length) return { times: { start, end }, spans: phrases };
  return { times: { start, end: start + length.minutes }, spans: [first, length] };
}
