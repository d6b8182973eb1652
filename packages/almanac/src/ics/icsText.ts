import { alertLeadsOf } from '../alerts/alertLeads';
import { localDayOf, type Day } from '../days/day';
import { MINUTES_PER_DAY } from '../days/durations';
import { dayPart } from '../days/wallClock';
import type { CalendarEvent } from '../events/event';
import { eventIn } from '../events/lunarEvent';
import { nextDatesOf, occurrenceOn } from '../events/occurrences';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { isRepeating } from '../repeats/repeatRule';
import { escapeText, foldLine } from './contentLines';
import { instantLine, repeatLines, timingLines } from './dateLines';

const LUNAR_YEARS = 10;

/** One VEVENT's identity and dates. */
interface Entry {
  uid: string;
  dateLines: string[];
}

/** All the events as the text of an iCalendar file (RFC 5545). */
export function icsText(
  events: readonly CalendarEvent[],
  { now, lunarCalendar }: { now: Date; lunarCalendar: LunarCalendar },
): string {
  const today = localDayOf(now);
  const stampLine = instantLine('DTSTAMP', now);
  const blocks = [blockOf(['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Mistleaf//Calendar//EN'])];
  for (const event of events) {
    const details = detailLines(event);
    for (const { uid, dateLines } of entriesOf(
      eventIn(event, lunarCalendar),
      today,
      lunarCalendar,
    )) {
      const uidLine = foldLine(`UID:${uid}@mistleaf`);
      blocks.push(
        blockOf(['BEGIN:VEVENT', uidLine, stampLine].concat(dateLines, details, 'END:VEVENT')),
      );
    }
  }
  blocks.push(blockOf(['END:VCALENDAR']));
  return blocks.join('');
}

function blockOf(lines: string[]): string {
  return `${lines.join('\r\n')}\r\n`;
}

function entriesOf(event: CalendarEvent, today: Day, calendar: LunarCalendar): Entry[] {
  const { id, repeat } = event;
  if (!isRepeating(repeat)) return [{ uid: id, dateLines: timingLines(event) }];

  const firstDay = dayPart(event.start);
  if (repeat.type === 'lunarYearly') {
    const count = Math.ceil(LUNAR_YEARS / repeat.interval);
    const isOver = nextDatesOf(event, today, 1, calendar).length === 0;
    return nextDatesOf(event, isOver ? firstDay : today, count, calendar).map((day) => ({
      uid: `${id}-${day}`,
      dateLines: timingLines(occurrenceOn(event, day)),
    }));
  }

  // Other calendars count DTSTART as an occurrence even when it does not fit the rule.
  return nextDatesOf(event, firstDay, 1, calendar).map((day) => ({
    uid: id,
    dateLines: [...timingLines(occurrenceOn(event, day)), ...repeatLines(event, repeat)],
  }));
}

/** The title, note and alerts, which all of an event's entries share. */
function detailLines(event: CalendarEvent): string[] {
  const title = escapeText(event.title);
  const lines = [foldLine(`SUMMARY:${title}`)];
  if (event.note) lines.push(foldLine(`DESCRIPTION:${escapeText(event.note)}`));
  for (const minutesBefore of alertLeadsOf(event)) {
    lines.push(
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      foldLine(`DESCRIPTION:${title}`),
      `TRIGGER:${triggerOf(minutesBefore)}`,
      'END:VALARM',
    );
  }
  return lines;
}

function triggerOf(minutesBefore: number): string {
  if (minutesBefore <= 0) return `PT${Math.abs(minutesBefore)}M`;
  const days = minutesBefore / MINUTES_PER_DAY;
  return Number.isInteger(days) ? `-P${days}D` : `-PT${minutesBefore}M`;
}
