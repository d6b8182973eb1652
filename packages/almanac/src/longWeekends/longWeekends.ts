import { addDays, daysBetween, type Day } from '../days/day';
import { daysIn, isWithin, yearOf, type DayRange } from '../days/ranges';
import { isDayOff } from '../holidays/daysOff';
import type { Holiday } from '../holidays/holiday';
import { compareText } from '../records/compareText';

export interface LongWeekend extends DayRange {
  dayCount: number;
  /** The one workday to take off, if the run needs one. */
  bridgeDay: Day | null;
  holidayNames: string[];
}

const SHORTEST_RUN_DAYS = 3;
/** Further than any run of days off reaches across New Year. */
const MARGIN_DAYS = 21;

/** The days whose holidays bear on a year's long weekends. */
export function yearWithMargins(year: number): DayRange {
  const { from, to } = yearOf(year);
  return { from: addDays(from, -MARGIN_DAYS), to: addDays(to, MARGIN_DAYS) };
}

export function hasHolidaysIn(year: number, holidays: readonly Holiday[]): boolean {
  const range = yearOf(year);
  return holidays.some(({ date }) => isWithin(date, range));
}

/**
 * The runs of three or more days off that touch the year, or its plain weekends if it has no holiday
 * data. Hand in the holidays of `yearWithMargins(year)`, for the runs that cross New Year.
 */
export function longWeekendsOf(
  year: number,
  holidays: readonly Holiday[],
  { bridge }: { bridge: boolean } = { bridge: false },
): LongWeekend[] {
  const { from, to } = yearOf(year);
  const runs = rangesOff(yearWithMargins(year), holidays).map((range) =>
    runOver(range, null, holidays),
  );
  const touchesYear = (run: DayRange): boolean => run.from <= to && from <= run.to;
  if (!hasHolidaysIn(year, holidays)) return runs.filter(touchesYear);

  const bridged = bridge ? bridgedRuns(runs, holidays) : [];
  const unbridged = runs.filter((run) => !bridged.some((longer) => isWithin(run.from, longer)));
  return [...unbridged, ...bridged]
    .filter((run) => run.dayCount >= SHORTEST_RUN_DAYS && touchesYear(run))
    .sort((one, other) => compareText(one.from, other.from));
}

function rangesOff(searched: DayRange, holidays: readonly Holiday[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of daysIn(searched).filter((each) => isDayOff(each, holidays))) {
    const last = ranges.at(-1);
    if (last && daysBetween(last.to, day) === 1) last.to = day;
    else ranges.push({ from: day, to: day });
  }
  return ranges;
}

function bridgedRuns(runs: DayRange[], holidays: readonly Holiday[]): LongWeekend[] {
  return runs
    .flatMap((run, index) => {
      const next = runs.at(index + 1);
      if (!next || daysBetween(run.to, next.from) !== 2) return [];
      return [runOver({ from: run.from, to: next.to }, addDays(run.to, 1), holidays)];
    })
    .filter((run) => run.holidayNames.length > 0);
}

function runOver(
  range: DayRange,
  bridgeDay: Day | null,
  holidays: readonly Holiday[],
): LongWeekend {
  const names = holidays
    .filter((holiday) => holiday.isDayOff && isWithin(holiday.date, range))
    .map((holiday) => holiday.name);
  const dayCount = daysBetween(range.from, range.to) + 1;
  return { ...range, dayCount, bridgeDay, holidayNames: [...new Set(names)] };
}
