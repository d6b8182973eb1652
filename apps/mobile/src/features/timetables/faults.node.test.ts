import { aSlot, aTimetable } from '@mistleaf/almanac/testing/records';
import { expect, it } from 'vitest';

import { classFaults, periodFault, timetableFaults } from './faults';

it('refuses a name of spaces alone', () => {
  expect(timetableFaults(aTimetable({ name: ' \u200b ' })).name).toBe('Give the timetable a name.');
});

it('refuses a term that ends before it starts', () => {
  expect(timetableFaults(aTimetable({ termEnd: '2027-01-03' })).termEnd).toMatch(/cannot end/);
});

it('accepts a term of one day', () => {
  expect(timetableFaults(aTimetable({ termEnd: '2027-01-04' }))).toEqual({});
});

it('refuses a period with no length', () => {
  const period = { index: 0, start: '09:00', end: '09:00' };
  expect(periodFault(period, [period])).toBe('A period must end after it starts.');
});

it('accepts a class with no room or teacher', () => {
  expect(classFaults(aSlot())).toEqual({});
});

it('refuses a room too long to store', () => {
  expect(classFaults(aSlot({ room: 'x'.repeat(201) })).room).toContain('200');
});
