import { describe, expect, it } from 'vitest';

import { daysIn } from '../days/ranges';
import { isDayOff } from '../holidays/daysOff';
import { longWeekendsOf } from './longWeekends';

const holiday = (from, to = from) =>
  daysIn({ from, to }).map((date) => ({ date, name: 'Festival', region: 'CN', isDayOff: true }));

const springFestival = [
  ...holiday('2027-02-05', '2027-02-13'),
  { date: '2027-02-14', name: 'Workday', region: 'CN', isDayOff: false },
];

describe('a day off', () => {
  it.each([
    ['a holiday', '2027-02-05', true],
    ['a Saturday', '2027-02-20', true],
    ['a make-up Sunday', '2027-02-14', false],
    ['a Monday', '2027-02-15', false],
  ])('is judged rightly on %s', (_, day, off) => {
    expect(isDayOff(day, springFestival)).toBe(off);
  });
});

describe('long weekends', () => {
  it('join a holiday to its weekend', () => {
    expect(longWeekendsOf(2027, holiday('2027-03-01'))).toEqual([
      {
        from: '2027-02-27',
        to: '2027-03-01',
        dayCount: 3,
        bridgeDay: null,
        holidayNames: ['Festival'],
      },
    ]);
  });

  it('end before a make-up workday', () => {
    expect(longWeekendsOf(2027, springFestival)).toMatchObject([
      { from: '2027-02-05', to: '2027-02-13' },
    ]);
  });

  it('cross New Year', () => {
    expect(longWeekendsOf(2027, holiday('2027-12-31', '2028-01-03'))).toMatchObject([
      { from: '2027-12-31', to: '2028-01-03' },
    ]);
  });

  it('offer a bridge on either side of a midweek holiday', () => {
    expect(
      longWeekendsOf(2027, holiday('2027-09-14', '2027-09-16'), { bridge: true }),
    ).toMatchObject([
      { from: '2027-09-11', to: '2027-09-16', bridgeDay: '2027-09-13' },
      { from: '2027-09-14', to: '2027-09-19', bridgeDay: '2027-09-17' },
    ]);
  });

  it('never bridge two workdays', () => {
    expect(longWeekendsOf(2027, holiday('2027-09-15'), { bridge: true })).toEqual([]);
  });

  it('keep a run that needs no bridge', () => {
    expect(longWeekendsOf(2027, holiday('2027-03-01'), { bridge: true })).toMatchObject([
      { dayCount: 3, bridgeDay: null },
    ]);
  });

  it('are the plain weekends in a year with no holiday data', () => {
    const runs = longWeekendsOf(2027, holiday('2026-05-01'), { bridge: true });
    expect(runs.map((run) => run.dayCount)).toEqual(Array(52).fill(2));
  });
});
