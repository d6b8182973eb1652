import { addDays, MONDAY, type Day } from '@mistleaf/almanac/days/day';
import { weekOf } from '@mistleaf/almanac/days/ranges';
import { makeTime } from '@mistleaf/almanac/days/wallClock';
import { PIGMENTS } from '@mistleaf/almanac/records/pigment';
import { aSlot, aTimetable } from '@mistleaf/almanac/testing/records';
import type { ClassSlot, Period } from '@mistleaf/almanac/timetables/timetable';
import type { Tables } from '@mistleaf/mobile/src/state/tables';

const SUBJECTS = ['Maths', 'English', 'History', 'Science', 'Geography', 'Music', 'Art', 'Sport'];
const TEACHERS = ['Ms Park', 'Mr Okafor', 'Mrs Lindqvist', 'Mr Tran'];
const SCHOOL_HOURS = [9, 10, 11, 13, 14];

function periodsAt(hours: number[]): Period[] {
  return hours.map((hour, index) => ({ index, start: makeTime(hour, 0), end: makeTime(hour, 45) }));
}

function schoolWeek(week: 'A' | 'B'): ClassSlot[] {
  return Array.from({ length: 5 * SCHOOL_HOURS.length }, (_, cell) => {
    const subject = (cell * 3 + (week === 'A' ? 0 : 2)) % SUBJECTS.length;
    return aSlot({
      id: `school-${week}-${cell}`,
      timetableId: 'school',
      week,
      weekday: MONDAY + Math.floor(cell / SCHOOL_HOURS.length),
      periodIndex: cell % SCHOOL_HOURS.length,
      subject: SUBJECTS[subject],
      room: `Room ${subject + 11}`,
      teacher: TEACHERS[subject % TEACHERS.length],
      color: PIGMENTS[subject],
    });
  });
}

export function sampleTimetables(today: Day): Pick<Tables, 'timetables' | 'slots'> {
  const term = {
    termStart: addDays(today, -45),
    termEnd: addDays(today, 75),
    anchorA: weekOf(today, MONDAY).from,
  };
  return {
    timetables: [
      aTimetable({
        ...term,
        id: 'school',
        name: 'Mina’s school',
        twoWeek: true,
        periods: periodsAt(SCHOOL_HOURS),
      }),
      aTimetable({
        ...term,
        id: 'clubs',
        name: 'After school',
        order: 1,
        periods: periodsAt([16, 17]),
      }),
    ],
    slots: [
      ...schoolWeek('A'),
      ...schoolWeek('B'),
      aSlot({ id: 'piano', timetableId: 'clubs', weekday: 4, subject: 'Piano', color: 'plum' }),
      aSlot({
        id: 'swimming',
        timetableId: 'clubs',
        weekday: 6,
        periodIndex: 1,
        subject: 'Swimming',
        room: 'City pool',
        color: 'teal',
      }),
    ],
  };
}
