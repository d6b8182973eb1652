import { addDays, localDayOf } from '../days/day';
import { MINUTES_PER_DAY } from '../days/durations';
import type { DayRange } from '../days/ranges';
import type { Timing } from '../days/timing';
import { addMinutes, localTimeOf, minutesIntoDay, wallClockAt } from '../days/wallClock';
import type { RepeatRule } from '../repeats/repeatRule';
import type { Settings } from '../settings/settings';
import type { Times } from './clockReading';
import { findParts, type Parts } from './findParts';
import { seriesOver } from './findWeekdays';
import { nextRangeNamed } from './namedDate';
import { findUnclearDate, type UnclearDate } from './numericDates';
import { withClaimed } from './phrases';
import { evenlySpaced, plainCopy, withoutLookalikes } from './plainText';
import { titleWithout } from './titleWithout';

export interface QuickAdd extends Timing {
  /** Empty when nothing but a date was typed. It is never cut short to fit a title's limit. */
  title: string;
  /** The words that name its date, if any do. */
  dateWords?: string;
  repeat?: RepeatRule;
  /** Figures that were left in the title, because they could be either of two days. */
  unclear?: UnclearDate;
}

const USUAL_MINUTES = 60;
/** Far more than any title and date need. A longer text is not searched. */
const LONGEST_TEXT = 1000;

/** Reads a line such as "Fri 3pm dentist". With no date or time in it, it is today, all day. */
export function parseQuickAdd(text: string, now: Date, clock: Settings['clock'] = 12): QuickAdd {
  const today = localDayOf(now);
  const whole = text.trim();
  if (whole.length > LONGEST_TEXT) return { title: whole, allDay: true, start: today, end: today };

  const typed = evenlySpaced(whole);
  const plain = withoutLookalikes(plainCopy(typed));
  const parts = findParts(plain, today, clock);
  const { date, weekdays, times, spans } = parts;
  const named = daysNamed(parts, now);
  const series = weekdays && seriesOver(named, weekdays);
  const days = series ? { from: series.firstDay, to: series.firstDay } : named;
  const dateSpan = date ?? weekdays;

  return {
    title: titleWithout(typed, spans),
    ...timingOver(days, times),
    dateWords: dateSpan && plain.slice(dateSpan.from, dateSpan.to),
    repeat: series?.repeat,
    unclear: findUnclearDate(withClaimed(plain, spans), today),
  };
}

/** Only a weekday or a bare time moves on once its time has passed. "Jan 4 9am" does not wait a year. */
function daysNamed({ date, times }: Parts, now: Date): DayRange {
  const today = localDayOf(now);
  const hasPassed = times && times.start <= minutesIntoDay(localTimeOf(now));
  const earliest = hasPassed && date?.first.kind !== 'calendar' ? addDays(today, 1) : today;
  return (date && nextRangeNamed(date, earliest)) ?? { from: earliest, to: earliest };
}

function timingOver(days: DayRange, times: Times | undefined): Timing {
  if (!times) return { allDay: true, start: days.from, end: days.to };
  const start = addMinutes(wallClockAt(days.from, '00:00'), times.start);
  let end = addMinutes(wallClockAt(days.to, '00:00'), times.end ?? times.start + USUAL_MINUTES);
  while (end < start) end = addMinutes(end, MINUTES_PER_DAY);
  return { allDay: false, start, end };
}
