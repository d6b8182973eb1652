import { addDays, earlierOf } from '../days/day';
import { firstOccurrence } from '../repeats/nearestDays';
import { isRepeating, type RepeatRule } from '../repeats/repeatRule';
import type { CalendarEvent } from './event';
import { eventIn, withFirmEnd } from './lunarEvent';
import { seriesOf } from './occurrences';
import type { EventChanges, SeriesTarget } from './seriesChange';

function ruleWithout(repeat: RepeatRule, { day, scope }: SeriesTarget): RepeatRule {
  if (scope === 'one') {
    return { ...repeat, exceptions: [...new Set([...repeat.exceptions, day])].sort() };
  }
  const until = earlierOf(addDays(day, -1), repeat.until ?? day);
  return { ...repeat, until, exceptions: repeat.exceptions.filter((other) => other < day) };
}

/** A series left with no occurrence is removed, so that no record lingers out of sight. */
export function deleteFromSeries(stored: CalendarEvent, target: SeriesTarget): EventChanges {
  const { lunarCalendar, now } = target;
  const series = eventIn(stored, lunarCalendar);
  const removal = { save: [], remove: [series.id] };
  if (target.scope === 'all' || !isRepeating(series.repeat)) return removal;

  const repeat = ruleWithout(series.repeat, target);
  const rest = withFirmEnd({ ...series, repeat, updatedAt: now.toISOString() }, lunarCalendar);
  return firstOccurrence(seriesOf(rest), lunarCalendar) ? { save: [rest], remove: [] } : removal;
}
