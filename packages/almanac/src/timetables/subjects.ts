import { compareText } from '../records/compareText';
import { PIGMENTS, type Pigment } from '../records/pigment';
import type { ClassDetails } from './cellChanges';
import type { ClassSlot } from './timetable';

export function detailsOf({ subject, room, teacher, color }: ClassSlot): ClassDetails {
  return { subject, room, teacher, color };
}

/** Each subject once, by name, with the room, teacher and colour of its last slot. */
export function subjectsIn(slots: readonly ClassSlot[]): ClassDetails[] {
  const byName = new Map(slots.map((slot) => [slot.subject.toLowerCase(), slot]));
  return [...byName]
    .sort(([one], [other]) => compareText(one, other))
    .map(([, slot]) => detailsOf(slot));
}

/** The pigment that the fewest subjects have, for a new subject to start with. */
export function rarestPigment(subjects: readonly ClassDetails[]): Pigment {
  const uses = PIGMENTS.map((pigment) => subjects.filter(({ color }) => color === pigment).length);
  return PIGMENTS[uses.indexOf(Math.min(...uses))];
}
