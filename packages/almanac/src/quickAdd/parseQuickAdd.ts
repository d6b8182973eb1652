import { addDays, localDayOf } from '../days/day';
import type { DayRange } from '../days/ranges';
import type { Timing } from '../days/timing';
import {
  addMinutes,
  localTimeOf,
  MINUTES_PER_DAY,
  minutesIntoDay,
  wallClockAt,
} from '../days/wallClock';
import type { Times } from './clockReading';
import { findDate, type DatePhrase } from './findDate';
import { findTimes, type TimePhrase } from './findTimes';
import { nextRangeNamed } from './namedDate';
import { withClaimed } from './phrases';
import { evenlySpaced, plainCopy, withoutLookalikes } from './plainText';
import { titleWithout } from './titleWithout';

export interface QuickAdd extends Timing {
  /** Empty when nothing but a date was typed. It is never cut short to fit a title's limit. */
  title: string;
}

const USUAL_MINUTES = 60;
/** Far more than any title and date need. A longer text is not searched. */
const LONGEST_TEXT = 1000;

/** Reads a line such as "Fri 3pm dentist". With no date or time in it, it is today, all day. */
export function parseQuickAdd(text: string, now: Date): QuickAdd {
  const today = localDayOf(now);
  const whole = text.trim();
  if (whole.length > LONGEST_TEXT) return { title: whole, allDay: true, start: today, end: today };

  const typed = evenlySpaced(whole);
  const plain = withoutLookalikes(plainCopy(typed));
  const allTimes = findTimes(plain);
  const date = findDate(withClaimed(plain, allTimes), today);
  const times = timesMeant(allTimes, date);
  const title = titleWithout(typed, date ? [date, ...times] : times);

  const [time, endTime] = [times.at(0), times.at(1)];
  // Only a weekday or a bare time moves on once its time has passed. "Jan 4 9am" does not wait a year.
  const hasPassed = time && time.start <= minutesIntoDay(localTimeOf(now));
  const earliest = hasPassed && date?.first.kind !== 'calendar' ? addDays(today, 1) : today;
  const days = (date && nextRangeNamed(date, earliest)) ?? { from: earliest, to: earliest };

  if (!time) return { title, allDay: true, start: days.from, end: days.to };
  return { title, ...timedOver(days, { start: time.start, end: endTime?.start ?? time.end }) };
}

/** A range of days may have a time at each end. Otherwise "7pm" is a surer time than "3:16". */
function timesMeant(times: TimePhrase[], date: DatePhrase | undefined): TimePhrase[] {
  if (date?.last) return times.slice(0, 2);
  const sure = times.filter((time) => time.namesHalfOfDay);
  return (sure.length > 0 ? sure : times).slice(0, 1);
}

function timedOver(days: DayRange, times: Times): Timing {
  const start = addMinutes(wallClockAt(days.from, '00:00'), times.start);
  let end = addMinutes(wallClockAt(days.to, '00:00'), times.end ?? times.start + USUAL_MINUTES);
  while (end < start) end = addMinutes(end, MINUTES_PER_DAY);
  return { allDay: false, start, end };
}
