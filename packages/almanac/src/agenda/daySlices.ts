import { addDays, daysBetween, earlierOf, laterOf, type Day } from '../days/day';
import { daysIn, type DayRange } from '../days/ranges';
import { extraDaysOf, type Timing } from '../days/timing';
import { timePart, type Time } from '../days/wallClock';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { seriesIn } from '../repeats/lunarSeries';
import { repeatDays } from '../repeats/repeatDays';
import type { Series } from '../repeats/series';

/** The part of one occurrence that falls on one day. */
interface DaySlice {
  day: Day;
  startDay: Day;
  startTime: Time | null;
  endTime: Time | null;
}

/** Cuts each occurrence that touches the range into days, leaving out the days beyond it. */
export function daySlices(
  timing: Timing,
  series: Series,
  range: DayRange,
  lunarCalendar: LunarCalendar,
): DaySlice[] {
  const startTime = timing.allDay ? null : timePart(timing.start);
  const endTime = timing.allDay ? null : timePart(timing.end);
  const extraDays = extraDaysOf(timing);
  if (extraDays === 0) {
    const days = repeatDays(series, range, lunarCalendar);
    return days.map((day) => ({ day, startDay: day, startTime, endTime }));
  }

  const { firstDay } = seriesIn(series, lunarCalendar);
  const daysBack = Math.min(extraDays, daysBetween(firstDay, range.from));
  const reaching = { from: addDays(range.from, -daysBack), to: range.to };
  return repeatDays(series, reaching, lunarCalendar).flatMap((startDay) => {
    const lastDay = addDays(startDay, extraDays);
    const shown = { from: laterOf(startDay, range.from), to: earlierOf(lastDay, range.to) };
    return daysIn(shown).map((day) => ({
      day,
      startDay,
      startTime: day === startDay ? startTime : null,
      endTime: day === lastDay ? endTime : null,
    }));
  });
}
