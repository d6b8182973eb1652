import { addDays, daysBetween, laterOf, type Day } from '../days/day';
import type { LunarCalendar } from '../lunar/lunarCalendar';
import { latestDay } from './nearestDays';
import { patternDays } from './patternDays';
import type { RepeatRule, RepeatType } from './repeatRule';
import { ruleMoved, samePattern } from './rulePattern';
import type { Series } from './series';

type RuledSeries = Series & { repeat: RepeatRule };

interface Edit {
  before: RuledSeries;
  /** The series as the editor shows it: starting on the edited occurrence's new day. */
  after: RuledSeries;
  /** The edited occurrence's old day. */
  day: Day;
  /** The edit is for the occurrences from this day on. */
  since: Day;
  lunarCalendar: LunarCalendar;
}

/** Uneven months make other occurrences move by up to this much more or less than the edited one. */
const DRIFT_DAYS: Record<RepeatType, number> = {
  none: 0,
  weekdays: 0,
  weekly: 0,
  monthly: 3,
  lastDayOfMonth: 3,
  yearly: 1,
  lunarYearly: 35,
};

const LEAP_DAY = '-02-29';
const CENTURY_DAYS = 36_525;

/** The series that results from editing one occurrence's date or rule on behalf of many. */
export function reschedule(edit: Edit): RuledSeries {
  const { before, after, day, since, lunarCalendar } = edit;
  const exceptions = before.repeat.exceptions.filter((exception) => exception >= since);
  const edited = { ...after, repeat: { ...after.repeat, exceptions } };

  if (after.firstDay === day) {
    const firstDay = samePattern(before.repeat, after.repeat) ? before.firstDay : day;
    return startingFrom({ ...edited, firstDay }, since, day, lunarCalendar);
  }

  const movedRule = ruleMoved(before.repeat, day, after.firstDay);
  if (samePattern(movedRule, after.repeat)) return movedWhole(edited, edit);

  const repeat = {
    ...edited.repeat,
    until: untilReaching(after.firstDay, edit),
    exceptions: exceptions.filter((exception) => exception !== after.firstDay),
  };
  const from = since === day ? after.firstDay : since;
  return startingFrom({ ...edited, repeat }, from, after.firstDay, lunarCalendar);
}

/** An end date that the user left alone stretches, so that a move drops no occurrence. */
function untilReaching(day: Day, { before, after }: Edit): RepeatRule['until'] {
  const { until } = after.repeat;
  return until && until === before.repeat.until ? laterOf(until, day) : until;
}

/** Takes the series' beginning, end and deleted dates along with the occurrence that moved. */
function movedWhole(moved: RuledSeries, edit: Edit): RuledSeries {
  const { before, day, since, lunarCalendar } = edit;
  const shift = daysBetween(day, moved.firstDay);
  const drift = DRIFT_DAYS[moved.repeat.type];

  function newDaysFor(oldDay: Day): Day[] {
    const near = { from: addDays(oldDay, shift - drift), to: addDays(oldDay, shift + drift) };
    return patternDays(moved, near, lunarCalendar);
  }

  const oldLastDay = latestDay(before, before.repeat.until ?? day, lunarCalendar) ?? day;
  const [lastDay = addDays(oldLastDay, shift)] = newDaysFor(oldLastDay);
  const repeat = {
    ...moved.repeat,
    until: untilReaching(lastDay, edit),
    exceptions: moved.repeat.exceptions.flatMap(newDaysFor),
  };
  const from = addDays(since, shift - drift);
  return startingFrom({ ...moved, repeat }, from, moved.firstDay, lunarCalendar);
}

/** The same pattern, beginning on its first day from `from` on, and no later than `latest`. */
function startingFrom(
  series: RuledSeries,
  from: Day,
  latest: Day,
  calendar: LunarCalendar,
): RuledSeries {
  const [firstDay = latest] = patternDays(series, { from, to: latest }, calendar);
  const keepsLeapDays = series.repeat.type === 'yearly' && series.firstDay.endsWith(LEAP_DAY);
  if (!keepsLeapDays) return { ...series, firstDay };

  // A series that began on February 28 would stay there in leap years. So it begins on the leap
  // day before, with the years between left out.
  const century = { from: addDays(firstDay, -CENTURY_DAYS), to: firstDay };
  const earlier = patternDays(series, century, calendar);
  const leapDay = earlier.filter((day) => day.endsWith(LEAP_DAY)).at(-1) ?? firstDay;
  const between = earlier.filter((day) => leapDay <= day && day < firstDay);
  const exceptions = [...between, ...series.repeat.exceptions];
  return { ...series, firstDay: leapDay, repeat: { ...series.repeat, exceptions } };
}
