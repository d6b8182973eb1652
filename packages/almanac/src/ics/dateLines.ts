import { addDays, partsOf, type Day } from '../days/day';
import type { Timing } from '../days/timing';
import { dayPart, timePart, wallClockAt, type WallClock } from '../days/wallClock';
import type { RepeatRule } from '../repeats/repeatRule';
import { foldLine } from './contentLines';

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** A time is written with no zone, so that it keeps its place on the clock wherever it is read. */
function dateValue(moment: Day | WallClock): string {
  const digits = moment.replaceAll('-', '');
  return moment.includes('T') ? `${digits.replace(':', '')}00` : digits;
}

function dateLine(name: string, moment: Day | WallClock): string {
  return `${name}${moment.includes('T') ? '' : ';VALUE=DATE'}:${dateValue(moment)}`;
}

export function instantLine(name: string, instant: Date): string {
  return `${name}:${instant.toISOString().replace(/[-:]|\.\d+/g, '')}`;
}

/** DTEND is the first moment after the event, and may not equal DTSTART. */
export function timingLines({ allDay, start, end }: Timing): string[] {
  const after = allDay ? addDays(end, 1) : end;
  const startLine = dateLine('DTSTART', start);
  return after === start ? [startLine] : [startLine, dateLine('DTEND', after)];
}

function frequencyOf({ type, weekdays }: RepeatRule, firstDay: Day): string {
  const { month, dayOfMonth } = partsOf(firstDay);
  if (type === 'monthly') return `FREQ=MONTHLY;BYMONTHDAY=${dayOfMonth}`;
  if (type === 'lastDayOfMonth') return 'FREQ=MONTHLY;BYMONTHDAY=-1';
  if (type === 'yearly') {
    const isLeapDay = month === 2 && dayOfMonth === 29;
    return isLeapDay ? 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' : 'FREQ=YEARLY';
  }
  const codes = WEEKDAY_CODES.filter((_, weekday) => weekdays.includes(weekday));
  return codes.length > 0 ? `FREQ=WEEKLY;WKST=MO;BYDAY=${codes.join(',')}` : 'FREQ=WEEKLY';
}

/** RRULE and EXDATE for a solar repeat. Their dates must have the same form as DTSTART. */
export function repeatLines({ allDay, start }: Timing, repeat: RepeatRule): string[] {
  const startOn = (day: Day): string => (allDay ? day : wallClockAt(day, timePart(start)));
  const parts = [frequencyOf(repeat, dayPart(start))];
  if (repeat.interval > 1) parts.push(`INTERVAL=${repeat.interval}`);
  if (repeat.until) parts.push(`UNTIL=${dateValue(startOn(repeat.until))}`);
  const exceptions = repeat.exceptions.map((day) => dateLine('EXDATE', startOn(day)));
  return [foldLine(`RRULE:${parts.join(';')}`), ...exceptions];
}
