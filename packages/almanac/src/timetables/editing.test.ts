import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { aSlot, aTimetable } from '../testing/records';
import { clearCell, contentsOf, fillCell } from './cellChanges';
import { slotInCell } from './classes';
import { nextPeriod, periodNumber, startingAt } from './periods';
import { rarestPigment, subjectsIn } from './subjects';
import { draftTimetable, movedInList } from './timetableList';
import { otherWeek } from './weekLetter';

describe('changing a cell', () => {
  const fortnightly = aTimetable({ twoWeek: true });
  const art = { subject: 'Art', room: '', teacher: '', color: 'rose' };
  const cellIn = (week) => ({ week, weekday: 1, periodIndex: 0 });
  const slotFor = (week) => aSlot({ id: week, week, subject: `Stored for ${week}` });
  const anySlots = fc.subarray(['A', 'B', 'both'].map(slotFor));
  const anyWeek = fc.constantFrom('A', 'B');
  const anyDetails = fc.constantFrom(art, undefined);
  const subjectIn = (slots, week) => slotInCell(fortnightly, slots, cellIn(week))?.subject;

  /** The slots after the cell is filled with `details`, or cleared if there are none. */
  function changed(slots, week, details, scope, timetable = fortnightly) {
    const contents = contentsOf(timetable, slots, cellIn(week));
    const { save, remove } = details
      ? fillCell(contents, details, scope, 'new')
      : clearCell(contents, scope);
    const byId = new Map([...slots, ...save].map((slot) => [slot.id, slot]));
    return [...byId.values()].filter(({ id }) => !remove.includes(id));
  }

  const forAnyChange = (check) => fc.assert(fc.property(anySlots, anyWeek, anyDetails, check));

  it('shows a change to one week in that week', () => {
    forAnyChange((slots, week, details) => {
      expect(subjectIn(changed(slots, week, details, 'thisWeek'), week)).toBe(details?.subject);
    });
  });

  it('leaves the other week as it was', () => {
    forAnyChange((slots, week, details) => {
      const after = changed(slots, week, details, 'thisWeek');
      expect(subjectIn(after, otherWeek(week))).toBe(subjectIn(slots, otherWeek(week)));
    });
  });

  it('leaves one slot for both weeks, or none, after a change to both', () => {
    forAnyChange((slots, week, details) => {
      const expected = details ? [{ ...details, week: 'both' }] : [];
      expect(changed(slots, week, details, 'bothWeeks')).toMatchObject(expected);
    });
  });

  it('keeps the hidden week B while two-week mode is off', () => {
    const after = changed(['A', 'B'].map(slotFor), 'A', undefined, 'thisWeek', aTimetable());
    expect(after).toEqual([slotFor('B')]);
  });

  it('leaves the same cell of another timetable alone', () => {
    const foreign = [aSlot({ timetableId: 'other' })];
    expect(changed(foreign, 'A', undefined, 'bothWeeks')).toEqual(foreign);
  });
});

describe('a new period', () => {
  const { periods } = aTimetable();

  it('follows the last after a break, and is as long', () => {
    expect(nextPeriod(periods)).toEqual({ index: 2, start: '10:55', end: '11:40' });
  });

  it('does not take the index of one just removed', () => {
    expect(nextPeriod(periods.slice(0, 1), periods).index).toBe(2);
  });

  it('stops at midnight', () => {
    expect(nextPeriod([{ index: 0, start: '22:30', end: '23:30' }]).end).toBe('23:59');
  });
});

describe('a moved period', () => {
  const [first, second] = aTimetable().periods;

  it('keeps its length', () => {
    expect(startingAt(second, '08:00').end).toBe('08:45');
  });

  it('is numbered by its new place in the day', () => {
    expect(periodNumber(second.index, [first, startingAt(second, '08:00')])).toBe(1);
  });
});

describe('subjects', () => {
  it('are offered once each, by name, whatever their letter case', () => {
    const slots = ['maths', 'Art', 'Maths'].map((subject) => aSlot({ subject }));
    expect(subjectsIn(slots).map(({ subject }) => subject)).toEqual(['Art', 'Maths']);
  });

  it('start in a colour that no other has', () => {
    expect(rarestPigment([aSlot({ color: 'indigo' }), aSlot({ color: 'ochre' })])).toBe(
      'vermilion',
    );
  });
});

describe('the list of timetables', () => {
  const list = ['a', 'b', 'c'].map((id, at) => aTimetable({ id, order: at * 5 }));

  it('is renumbered round a moved one', () => {
    expect(movedInList(list, list[2], 1).map(({ id, order }) => id + order)).toEqual([
      'a0',
      'c1',
      'b2',
    ]);
  });

  it('takes a new one at its end', () => {
    expect(draftTimetable('d', '2027-01-07', list).order).toBe(11);
  });
});
