import { LUNAR_CALENDARS } from '@mistleaf/almanac/lunar/lunarCalendar';
import { lunarDateOf } from '@mistleaf/almanac/lunar/lunarDate';
import { anyDay } from '@mistleaf/almanac/testing/arbitraries';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { lunarMonthAround, monthsBeside } from './lunarMonths';

const beside = (day) => monthsBeside(lunarMonthAround(day, 'chinese'), 'chinese');

it('shows any day under its own lunar number', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom(...LUNAR_CALENDARS), (day, calendar) => {
      const { days } = lunarMonthAround(day, calendar);
      expect(days.indexOf(day) + 1).toBe(lunarDateOf(day, calendar).day);
    }),
  );
});

it('steps from a month into its leap month', () => {
  expect(beside('2028-06-02').next).toMatchObject({ year: 2028, month: 5, leap: true });
});

it('has no month to step to outside 1900–2100', () => {
  expect([beside('1900-01-01').previous, beside('2100-12-31').next]).toEqual([null, null]);
});
