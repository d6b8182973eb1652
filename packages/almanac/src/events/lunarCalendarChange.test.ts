import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { daysWithEvents } from '../agenda/daysWithEvents';
import { addDays } from '../days/day';
import { icsText } from '../ics/icsText';
import { LUNAR_CALENDARS } from '../lunar/lunarCalendar';
import { anniversaryDayIn } from '../lunar/lunarDate';
import { latestDay } from '../repeats/nearestDays';
import { anEvent, aRepeat } from '../testing/records';
import { deleteFromSeries } from './deleteFromSeries';
import { editSeries } from './editSeries';
import { eventIn, withFirmEnd } from './lunarEvent';
import { nextDatesOf, occurrenceOn, seriesOf } from './occurrences';

const now = new Date('2027-01-07T00:00Z');
const newYear = { month: 1, day: 1, leap: false };
const yearly = (fields) => aRepeat({ type: 'lunarYearly', ...fields });
const datesOf = (event, calendar) => nextDatesOf(event, '1900-01-01', 4, calendar);

function lunarEvent({ month, day, leap }, fields) {
  return anEvent({
    dateMode: 'lunar',
    lunarMonth: month,
    lunarDay: day,
    lunarLeap: leap,
    ...fields,
  });
}

describe('New Year, saved as Korean and read as Chinese', () => {
  const once = lunarEvent(newYear, { start: '2027-02-07' });
  const february = { from: '2027-02-01', to: '2027-02-28' };

  it('keeps its first year', () => {
    expect(datesOf({ ...once, repeat: yearly() }, 'chinese')[0]).toBe('2027-02-06');
  });

  it('moves with all its days, though it does not repeat', () => {
    const days = daysWithEvents([{ ...once, end: '2027-02-08' }], february, 'chinese');
    expect([...days]).toEqual(['2027-02-06', '2027-02-07']);
  });

  it('is exported on the day that it shows on', () => {
    const text = icsText([once], { now, lunarCalendar: 'chinese' });
    expect(text).toContain('DTSTART;VALUE=DATE:20270206');
  });

  it('is exported from its first year once it is over', () => {
    const over = { ...once, repeat: yearly({ until: '2028-12-31' }) };
    const text = icsText([over], { now: new Date('2030-01-01'), lunarCalendar: 'chinese' });
    expect(text).toContain('DTSTART;VALUE=DATE:20270206');
  });
});

it('lists a single lunar event on the day after its saved one', () => {
  const once = lunarEvent(newYear, { start: '2027-02-06' });
  const day = '2027-02-07';
  expect([...daysWithEvents([once], { from: day, to: day }, 'korean')]).toEqual([day]);
});

describe('an anniversary saved, changed and read in any three calendars', () => {
  const anyCalendar = fc.constantFrom(...LUNAR_CALENDARS);
  const anyDate = fc.record({
    // In the named years, the calendars are a whole month apart.
    year: fc.oneof(fc.integer({ min: 1910, max: 2085 }), fc.constantFrom(1984, 1985, 2012, 2017)),
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.constantFrom(1, 15, 29, 30),
    leap: fc.boolean(),
  });
  const isDisputed = (date) =>
    new Set(LUNAR_CALENDARS.map((each) => anniversaryDayIn(date.year, date, each))).size > 1;

  /** The calendars disagree about the occurrence numbered `turn`, counting from 0. */
  const anyCase = fc
    .record({
      date: anyDate.filter(isDisputed),
      turn: fc.nat(2),
      interval: fc.integer({ min: 1, max: 3 }),
      savedIn: anyCalendar,
      changedIn: anyCalendar,
      readIn: anyCalendar,
    })
    .map(({ date, turn, interval, savedIn, changedIn, readIn }) => {
      const dayOf = (count, calendar) =>
        anniversaryDayIn(date.year + (count - turn) * interval, date, calendar);
      return {
        turn,
        readIn,
        event: lunarEvent(date, { start: dayOf(0, savedIn), repeat: yearly({ interval }) }),
        target: { day: dayOf(turn, changedIn), lunarCalendar: changedIn, now, newId: 'new' },
        days: [0, 1, 2, 3, 4].map((count) => dayOf(count, readIn)),
        read: (events) =>
          events
            .flatMap((each) => datesOf(each, readIn))
            .sort()
            .slice(0, 4),
      };
    });

  const always = (check) => fc.assert(fc.property(anyCase, check), { numRuns: 400 });
  const endedOn = (until, event, { lunarCalendar }) =>
    withFirmEnd({ ...event, repeat: { ...event.repeat, until } }, lunarCalendar);

  it('falls on its lunar date from its first year on', () => {
    always(({ event, days, read }) => {
      expect(read([event])).toEqual(days.slice(0, 4));
    });
  });

  it('keeps a deleted year deleted', () => {
    always(({ event, target, turn, days, read }) => {
      const { save } = deleteFromSeries(event, { ...target, scope: 'one' });
      expect(read(save)).toEqual(days.filter((_, count) => count !== turn));
    });
  });

  it('keeps just the years before those that were deleted', () => {
    always(({ event, target, turn, days, read }) => {
      const { save } = deleteFromSeries(event, { ...target, scope: 'following' });
      expect(read(save)).toEqual(days.slice(0, turn));
    });
  });

  it('keeps the year that it was set to end on', () => {
    always(({ event, target, turn, days, readIn }) => {
      const series = seriesOf(endedOn(target.day, event, target));
      expect(latestDay(series, '2100-12-31', readIn)).toBe(days[turn]);
    });
  });

  it('does not gain the year that it was set to end just before', () => {
    always(({ event, target, turn, days, read }) => {
      expect(read([endedOn(addDays(target.day, -1), event, target)])).toEqual(days.slice(0, turn));
    });
  });

  it.each(['one', 'following', 'all'])('keeps every year when %s is renamed', (scope) => {
    always(({ event, target, days, read }) => {
      const edited = { ...occurrenceOn(event, target.day), title: 'New' };
      expect(read(editSeries(event, edited, { ...target, scope }).save)).toEqual(days.slice(0, 4));
    });
  });

  it('keeps its last year when it is renamed in another calendar than it was ended in', () => {
    always(({ event, target, turn, days, readIn, read }) => {
      const ended = endedOn(target.day, event, target);
      const edited = { ...eventIn(ended, readIn), title: 'New' };
      const all = { ...target, day: days[0], lunarCalendar: readIn, scope: 'all' };
      expect(read(editSeries(ended, edited, all).save)).toEqual(days.slice(0, turn + 1));
    });
  });
});
