import { addDays, daysBetween } from '@mistleaf/almanac/days/day';
import { anyDay } from '@mistleaf/almanac/testing/arbitraries';
import { anEvent, aRepeat } from '@mistleaf/almanac/testing/records';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ageOn } from './age';
import { anniversariesOf } from './anniversaries';
import { calendarSpan, countFrom } from './dateMaths';
import { whyMissing } from './whyMissing';

describe('a span by the calendar', () => {
  it.each([
    ['2027-01-04', '2027-01-04', { years: 0, months: 0, days: 0 }],
    ['2027-01-31', '2027-02-28', { years: 0, months: 1, days: 0 }],
    ['2027-01-31', '2027-03-30', { years: 0, months: 1, days: 30 }],
    ['1990-06-15', '2027-01-04', { years: 36, months: 6, days: 20 }],
    ['2016-02-29', '2027-02-28', { years: 11, months: 0, days: 0 }],
    ['2016-02-29', '2028-02-28', { years: 11, months: 11, days: 30 }],
  ])('from %s to %s is %o', (from, to, span) => {
    expect(calendarSpan(from, to)).toEqual(span);
  });

  it('grows each day by a day, or turns a month', () => {
    fc.assert(
      fc.property(anyDay, fc.nat(40_000), (from, count) => {
        const [before, after] = [count, count + 1].map((days) =>
          calendarSpan(from, addDays(from, days)),
        );
        const months = before.years * 12 + before.months + 1;
        const turned = { years: Math.floor(months / 12), months: months % 12, days: 0 };
        expect([{ ...before, days: before.days + 1 }, turned]).toContainEqual(after);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('counting from a day', () => {
  it('lands that many days away', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({ min: -300_000, max: 300_000 }), (day, count) => {
        expect(daysBetween(day, countFrom(day, count))).toBe(count);
      }),
    );
  });

  it.each([-400_000, 3_000_000, 999_999_999_999])('by %d has no answer', (count) => {
    expect(countFrom('2027-01-04', count)).toBeNull();
  });
});

describe('an age', () => {
  it('goes up on the next birthday and no sooner', () => {
    fc.assert(
      fc.property(anyDay, fc.nat(40_000), (born, days) => {
        const { nextBirthday } = ageOn(addDays(born, days), born, 'chinese');
        const eve = calendarSpan(born, addDays(nextBirthday, -1));
        expect(calendarSpan(born, nextBirthday)).toEqual({
          years: eve.years + 1,
          months: 0,
          days: 0,
        });
      }),
    );
  });

  it('is counted 2 from a baby’s first Lunar New Year', () => {
    const ages = ['2027-02-05', '2027-02-06'].map((day) => ageOn(day, '2027-02-01', 'chinese'));
    expect(ages.map(({ countingAge }) => countingAge)).toEqual([1, 2]);
  });

  it('has its next lunar birthday in the ordinary month after a leap-month birth', () => {
    expect(ageOn('2027-01-04', '2009-07-02', 'chinese').nextLunarBirthday).toBe('2027-06-14');
  });

  it('has no lunar parts for a birth before 1900', () => {
    const { countingAge, nextLunarBirthday } = ageOn('1950-01-01', '1899-12-31', 'chinese');
    expect([countingAge, nextLunarBirthday]).toEqual([undefined, undefined]);
  });
});

it.each([
  [{ year: 2027, month: 5, day: 1, leap: true }, 'Lunar 2027 has no leap month.'],
  [
    { year: 2028, month: 4, day: 1, leap: true },
    'Lunar 2028 has no leap month 4. Its leap month is 5.',
  ],
  [{ year: 2026, month: 12, day: 30, leap: false }, 'Month 12 of 2026 has only 29 days.'],
  [{ year: 2100, month: 12, day: 20, leap: false }, 'Lunar dates run from 1900 to 2100.'],
])('says why there is no %o', (date, message) => {
  expect(whyMissing(date, 'chinese')).toBe(message);
});

it('lists birthdays and memorials by days to go, with those that are over last', () => {
  const yearly = aRepeat({ type: 'yearly' });
  const events = [
    anEvent({ kind: 'birthday', start: '2027-01-01' }),
    anEvent({ kind: 'birthday', start: '1990-01-03', repeat: yearly }),
    anEvent({ kind: 'normal', start: '2027-01-05', repeat: yearly }),
    anEvent({ kind: 'memorial', start: '2001-01-04', repeat: yearly }),
  ];
  const listed = anniversariesOf(events, '2027-01-04', 'chinese');
  expect(listed.map(({ daysToGo }) => daysToGo)).toEqual([0, 364, -3]);
});
