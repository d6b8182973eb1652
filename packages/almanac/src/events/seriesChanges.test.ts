import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { addDays } from '../days/day';
import { dayPart } from '../days/wallClock';
import { ruleMoved } from '../repeats/rulePattern';
import { anEvent, aRepeat } from '../testing/records';
import { anySolarSeries } from '../testing/solarSeries';
import { deleteFromSeries } from './deleteFromSeries';
import { editSeries } from './editSeries';
import { EventSchema } from './event';
import { nextDatesOf, occurrenceOn } from './occurrences';

const context = { lunarCalendar: 'chinese', now: new Date('2027-02-01T00:00Z'), newId: 'new' };

const remove = (series, day, scope) => deleteFromSeries(series, { ...context, day, scope });

/** As in the editor, the rule moves with the start unless the changes name one. */
function edit(series, day, scope, changes) {
  const repeat = series.repeat && ruleMoved(series.repeat, day, dayPart(changes.start ?? day));
  const edited = { ...occurrenceOn(series, day), repeat, ...changes };
  return editSeries(series, edited, { ...context, day, scope }).save;
}

function datesOf(events, count = 9, from = '2000-01-01') {
  return events
    .flatMap((event) => nextDatesOf(event, from, count, 'chinese'))
    .sort()
    .slice(0, count);
}

/** Each start as "MM-DDTHH:mm". */
function startsOf(events) {
  const starts = events.flatMap((event) =>
    datesOf([event]).map((day) => occurrenceOn(event, day).start),
  );
  return starts.map((start) => start.slice(5)).sort();
}

const monthDaysOf = (events) => datesOf(events).map((day) => day.slice(5));
const at = (start) => ({ start, end: start });

const mondays = anEvent({
  start: '2027-03-01T18:00',
  repeat: aRepeat({ weekdays: [1], until: '2027-03-29', exceptions: ['2027-03-22'] }),
});

it('shows an occurrence with the series’ times and length', () => {
  const nights = anEvent({ start: '2027-03-01T22:00', end: '2027-03-02T06:00' });
  expect(occurrenceOn(nights, '2027-03-31')).toMatchObject({
    start: '2027-03-31T22:00',
    end: '2027-04-01T06:00',
  });
});

describe('deleting', () => {
  it('this one leaves the others', () => {
    expect(monthDaysOf(remove(mondays, '2027-03-08', 'one').save)).toEqual([
      '03-01',
      '03-15',
      '03-29',
    ]);
  });

  it('this and following leaves the earlier ones', () => {
    expect(monthDaysOf(remove(mondays, '2027-03-15', 'following').save)).toEqual([
      '03-01',
      '03-08',
    ]);
  });

  it.each([
    ['all', mondays, '2027-03-15'],
    ['following', mondays, '2027-03-01'],
    ['one', anEvent({ repeat: aRepeat({ until: '2027-03-01' }) }), '2027-03-01'],
    ['one', anEvent(), '2027-03-01'],
  ])('%s removes the record when nothing is left', (scope, series, day) => {
    expect(remove(series, day, scope)).toEqual({ save: [], remove: [series.id] });
  });
});

describe('changing the time', () => {
  it.each([
    ['one', ['03-01T18:00', '03-08T18:00', '03-15T19:00', '03-29T18:00']],
    ['following', ['03-01T18:00', '03-08T18:00', '03-15T19:00', '03-29T19:00']],
    ['all', ['03-01T19:00', '03-08T19:00', '03-15T19:00', '03-29T19:00']],
  ])('of %s touches no other', (scope, starts) => {
    expect(startsOf(edit(mondays, '2027-03-15', scope, at('2027-03-15T19:00')))).toEqual(starts);
  });

  it('leaves each exception with its half', () => {
    const series = { ...mondays, repeat: aRepeat({ exceptions: ['2027-03-08', '2027-03-22'] }) };
    expect(edit(series, '2027-03-15', 'following', at('2027-03-15T19:00'))).toMatchObject([
      { id: series.id, repeat: { exceptions: ['2027-03-08'] } },
      { id: 'new', repeat: { exceptions: ['2027-03-22'] } },
    ]);
  });

  it('from the first occurrence on keeps the one record', () => {
    expect(edit(mondays, '2027-03-01', 'following', at('2027-03-01T19:00'))).toMatchObject([
      { id: mondays.id, createdAt: mondays.createdAt, updatedAt: context.now.toISOString() },
    ]);
  });
});

describe('moving the date', () => {
  it.each([
    ['one', ['03-01', '03-08', '03-16', '03-29']],
    ['following', ['03-01', '03-08', '03-16', '03-30']],
    ['all', ['03-02', '03-09', '03-16', '03-30']],
  ])('of %s keeps a deleted date deleted and the last date in', (scope, days) => {
    expect(monthDaysOf(edit(mondays, '2027-03-15', scope, at('2027-03-16T18:00')))).toEqual(days);
  });

  it('of following back past earlier dates leaves no overlap', () => {
    const saved = edit(mondays, '2027-03-15', 'following', at('2027-03-05T18:00'));
    expect(monthDaysOf(saved)).toEqual(['03-01', '03-05', '03-19', '03-26']);
  });

  it('keeps the old weekdays if the edit names them', () => {
    const changes = { ...at('2027-03-16T18:00'), repeat: mondays.repeat };
    expect(datesOf(edit(mondays, '2027-03-15', 'all', changes))).toEqual(datesOf([mondays]));
  });

  it('of a monthly series gives every month the new day, whatever its length', () => {
    const series = anEvent({
      start: '2027-01-28',
      repeat: aRepeat({ type: 'monthly', until: '2027-03-28' }),
    });
    expect(monthDaysOf(edit(series, '2027-02-28', 'all', at('2027-03-01')))).toEqual([
      '02-01',
      '03-01',
      '04-01',
    ]);
  });

  it('off the month’s last day makes the series monthly', () => {
    const series = anEvent({
      start: '2027-01-31',
      repeat: aRepeat({ type: 'lastDayOfMonth', until: '2027-03-31' }),
    });
    expect(monthDaysOf(edit(series, '2027-02-28', 'all', at('2027-02-25')))).toEqual([
      '01-25',
      '02-25',
      '03-25',
    ]);
  });
});

describe('changing the rule', () => {
  it('of all applies it from the series’ beginning', () => {
    const repeat = { ...mondays.repeat, weekdays: [3] };
    expect(monthDaysOf(edit(mondays, '2027-03-15', 'all', { repeat }))).toEqual([
      '03-03',
      '03-10',
      '03-17',
      '03-24',
    ]);
  });

  it('counts a new interval from the edited occurrence', () => {
    const repeat = { ...mondays.repeat, interval: 3 };
    expect(monthDaysOf(edit(mondays, '2027-03-08', 'following', { repeat }))).toEqual([
      '03-01',
      '03-08',
      '03-29',
    ]);
  });

  it('to none keeps only the edited occurrence', () => {
    expect(monthDaysOf(edit(mondays, '2027-03-15', 'all', { repeat: null }))).toEqual(['03-15']);
  });

  it('can make a single event repeat', () => {
    const repeat = aRepeat({ until: '2027-03-08' });
    expect(monthDaysOf(edit(anEvent(), '2027-03-01', 'one', { repeat }))).toEqual([
      '03-01',
      '03-08',
    ]);
  });
});

describe('a lunar series', () => {
  const lunarEvent = (start, lunarMonth, lunarDay) =>
    anEvent({
      start,
      dateMode: 'lunar',
      lunarMonth,
      lunarDay,
      repeat: aRepeat({ type: 'lunarYearly' }),
    });
  const newYearsEve = lunarEvent('2024-02-09', 12, 30);

  it('keeps its day 30 when edited in a year that has none', () => {
    const [, following] = edit(newYearsEve, '2027-02-05', 'following', { title: 'Feast' });
    expect(following).toMatchObject({ start: '2027-02-05', lunarDay: 30 });
  });

  it('leaves day 30 with an occurrence that splits off, for a calendar that has it', () => {
    const [, single] = edit(newYearsEve, '2027-02-05', 'one', { title: 'Feast' });
    expect(single).toMatchObject({ start: '2027-02-05', lunarDay: 30, repeat: null });
  });

  it('moves every year to a new lunar date', () => {
    const changes = { ...at('2027-09-10'), lunarDay: 10 };
    const saved = edit(lunarEvent('2026-09-25', 8, 15), '2027-09-15', 'all', changes);
    expect(datesOf(saved, 3)).toEqual(['2026-09-20', '2027-09-10', '2028-09-28']);
  });
});

describe('any series', () => {
  const anyScope = fc.constantFrom('one', 'following', 'all');
  const anyOccurrence = fc
    .tuple(anySolarSeries, fc.nat(5))
    .map(([{ firstDay, repeat }, index]) => {
      const series = anEvent({ start: firstDay, repeat });
      return { series, day: datesOf([series])[index] };
    })
    .filter(({ day }) => day !== undefined);

  it('keeps every date when only the title changes', () => {
    fc.assert(
      fc.property(anyOccurrence, anyScope, ({ series, day }, scope) => {
        expect(datesOf(edit(series, day, scope, { title: 'New' }), 20)).toEqual(
          datesOf([series], 20),
        );
      }),
      { numRuns: 500 },
    );
  });

  it('falls on the day that an occurrence is moved to', () => {
    fc.assert(
      fc.property(
        anyOccurrence,
        anyScope,
        fc.integer({ min: -70, max: 70 }),
        ({ series, day }, scope, shift) => {
          const newDay = addDays(day, shift);
          const saved = edit(series, day, scope, at(newDay)).map((event) =>
            v.parse(EventSchema, event),
          );
          expect(datesOf(saved, 1, newDay)).toEqual([newDay]);
        },
      ),
      { numRuns: 500 },
    );
  });
});
