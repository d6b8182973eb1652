import { earlierOf } from '../days/day';
import { dayPart } from '../days/wallClock';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { lunarDateOf } from '../lunar/lunarDate';
import { isRepeating } from '../repeats/repeatRule';
import { reschedule } from '../repeats/reschedule';
import { deleteFromSeries } from './deleteFromSeries';
import type { CalendarEvent } from './event';
import { occurrenceOn, seriesOf } from './occurrences';
import type { EventChanges, SeriesTarget } from './seriesChange';

interface EditTarget extends SeriesTarget {
  /** The id for the edited part, used only when it splits off from the rest. */
  newId: string;
}

/** `edited` is `occurrenceOn(series, target.day)` with the user's changes. */
export function editSeries(
  series: CalendarEvent,
  edited: CalendarEvent,
  target: EditTarget,
): EventChanges {
  const updatedAt = target.now.toISOString();
  const part = editedPart(series, edited, target);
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
  if (scope === 'one' || !isRepeating(edited.repeat)) return onItsOwn(edited, lunarCalendar);

  const { firstDay, repeat } = reschedule({
    before: { ...seriesOf(series), repeat: series.repeat },
    after: { ...seriesOf(edited), repeat: edited.repeat },
    day,
    since: scope === 'all' ? dayPart(series.start) : day,
    lunarCalendar,
  });
  return { ...occurrenceOn(edited, firstDay), repeat };
}

/** A series may name a leap month or a day 30 that this year lacks; one event names its real date. */
function onItsOwn(event: CalendarEvent, calendar: LunarCalendar): CalendarEvent {
  const single = { ...event, repeat: null };
  const date = event.dateMode === 'lunar' ? lunarDateOf(dayPart(event.start), calendar) : null;
  if (!date) return single;
  return { ...single, lunarMonth: date.month, lunarDay: date.day, lunarLeap: date.leap };
}
