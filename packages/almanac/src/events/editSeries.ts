import { earlierOf } from '../days/day';
import { dayPart } from '../days/wallClock';
import { isRepeating } from '../repeats/repeatRule';
import { reschedule } from '../repeats/reschedule';
import { deleteFromSeries } from './deleteFromSeries';
import type { CalendarEvent } from './event';
import { eventIn, withFirmEnd } from './lunarEvent';
import { occurrenceOn, seriesOf } from './occurrences';
import type { EventChanges, SeriesTarget } from './seriesChange';

interface EditTarget extends SeriesTarget {
  /** The id for the edited part, used only when it splits off from the rest. */
  newId: string;
}

/** `edited` is `eventIn`'s occurrence on `target.day`, with the user's changes. */
export function editSeries(
  stored: CalendarEvent,
  edited: CalendarEvent,
  target: EditTarget,
): EventChanges {
  const updatedAt = target.now.toISOString();
  const series = eventIn(stored, target.lunarCalendar);
  const part = withFirmEnd(editedPart(series, edited, target), target.lunarCalendar);
  // A series that carries on from an earlier day takes over from there, so the two never overlap.
  const day = isRepeating(part.repeat) ? earlierOf(target.day, dayPart(edited.start)) : target.day;
  const untouched = deleteFromSeries(series, { ...target, day }).save;
  const identity =
    untouched.length > 0
      ? { id: target.newId, createdAt: updatedAt }
      : { id: series.id, createdAt: series.createdAt };
  return { save: [...untouched, { ...part, ...identity, updatedAt }], remove: [] };
}

function editedPart(
  series: CalendarEvent,
  edited: CalendarEvent,
  { day, scope, lunarCalendar }: SeriesTarget,
): CalendarEvent {
  if (!isRepeating(series.repeat)) return edited;
  if (scope === 'one' || !isRepeating(edited.repeat)) return { ...edited, repeat: null };

  const { firstDay, repeat } = reschedule({
    before: { ...seriesOf(series), repeat: series.repeat },
    after: { ...seriesOf(edited), repeat: edited.repeat },
    day,
    since: scope === 'all' ? dayPart(series.start) : day,
    lunarCalendar,
  });
  return { ...occurrenceOn(edited, firstDay), repeat };
}
