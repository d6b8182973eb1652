import { weekdayOf, type Day } from '../days/day';
import { periodsByTime } from './periods';
import type { ClassSlot, Period, Timetable } from './timetable';
import { weekLetter, type WeekLetter } from './weekLetter';

export interface Cell {
  week: WeekLetter;
  weekday: number;
  periodIndex: number;
}

export interface Lesson {
  slot: ClassSlot;
  period: Period;
}

/** The slots of either week that are stored for a weekday and period. */
export function slotsInCell(
  timetable: Timetable,
  slots: readonly ClassSlot[],
  cell: Cell,
): ClassSlot[] {
  return slots.filter(
    (slot) =>
      slot.periodIndex === cell.periodIndex &&
      slot.weekday === cell.weekday &&
      slot.timetableId === timetable.id,
  );
}

export function slotsOf(timetable: Timetable, slots: readonly ClassSlot[]): ClassSlot[] {
  return slots.filter((slot) => slot.timetableId === timetable.id);
}

/** A slot for one week wins over a slot for both. With two-week mode off, every week is A. */
export function slotInCell(
  timetable: Timetable,
  slots: readonly ClassSlot[],
  cell: Cell,
): ClassSlot | undefined {
  const week = timetable.twoWeek ? cell.week : 'A';
  const inCell = slotsInCell(timetable, slots, cell);
  return inCell.find((slot) => slot.week === week) ?? inCell.find((slot) => slot.week === 'both');
}

/** A timetable's classes on a day in term, by clock time, whether or not the calendar shows it. */
export function classesOn(timetable: Timetable, slots: readonly ClassSlot[], day: Day): Lesson[] {
  if (day < timetable.termStart || day > timetable.termEnd) return [];
  const week = weekLetter(day, timetable.anchorA);
  const weekday = weekdayOf(day);
  const daySlots = slots.filter((slot) => slot.weekday === weekday);
  return periodsByTime(timetable.periods).flatMap((period) => {
    const slot = slotInCell(timetable, daySlots, { week, weekday, periodIndex: period.index });
    return slot ? [{ slot, period }] : [];
  });
}
