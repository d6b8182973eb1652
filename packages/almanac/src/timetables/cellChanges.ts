import { slotInCell, slotsInCell, type Cell } from './classes';
import type { ClassSlot, Timetable } from './timetable';
import { otherWeek } from './weekLetter';

export type ClassDetails = Pick<ClassSlot, 'subject' | 'room' | 'teacher' | 'color'>;

export type WeekScope = 'thisWeek' | 'bothWeeks';

/** What is stored for one cell of the grid. */
export interface CellContents extends Cell {
  timetableId: string;
  slots: ClassSlot[];
  shown: ClassSlot | undefined;
  /** The other week's class, which is there even while two-week mode is off. It may be `shown`. */
  other: ClassSlot | undefined;
}

export interface SlotChanges {
  save: ClassSlot[];
  remove: string[];
}

export function contentsOf(
  timetable: Timetable,
  allSlots: readonly ClassSlot[],
  { week, weekday, periodIndex }: Cell,
): CellContents {
  const cell = { week: timetable.twoWeek ? week : 'A', weekday, periodIndex };
  const slots = slotsInCell(timetable, allSlots, cell);
  const otherCell = { ...cell, week: otherWeek(cell.week) };
  return {
    ...cell,
    timetableId: timetable.id,
    slots,
    shown: slotInCell(timetable, slots, cell),
    other: slotInCell({ ...timetable, twoWeek: true }, slots, otherCell),
  };
}

/** A change to one week leaves the other week's class as it was, in a slot of its own. */
function keptSlots({ other, week }: CellContents, scope: WeekScope): ClassSlot[] {
  return other && scope === 'thisWeek' ? [{ ...other, week: otherWeek(week) }] : [];
}

function replaceWith({ slots }: CellContents, save: ClassSlot[]): SlotChanges {
  const savedIds = save.map(({ id }) => id);
  return { save, remove: slots.map(({ id }) => id).filter((id) => !savedIds.includes(id)) };
}

export function fillCell(
  contents: CellContents,
  details: ClassDetails,
  scope: WeekScope,
  spareId: string,
): SlotChanges {
  const { timetableId, weekday, periodIndex, shown } = contents;
  const kept = keptSlots(contents, scope);
  const id = shown && shown.id !== kept[0]?.id ? shown.id : spareId;
  const week = scope === 'bothWeeks' ? 'both' : contents.week;
  const slot: ClassSlot = { ...details, id, timetableId, week, weekday, periodIndex };
  return replaceWith(contents, [...kept, slot]);
}

export function clearCell(contents: CellContents, scope: WeekScope): SlotChanges {
  return replaceWith(contents, keptSlots(contents, scope));
}
