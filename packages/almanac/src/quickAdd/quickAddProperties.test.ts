import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';

import { addMinutes, instantOf, wallClockAt } from '../days/wallClock';
import { EventSchema } from '../events/event';
import { anyTime, dayBetween } from '../testing/arbitraries';
import { AWKWARD_ZONES, inZone } from '../testing/inZone';
import { anEvent } from '../testing/records';
import { parseQuickAdd } from './parseQuickAdd';

const WORDS =
  'mon Fri sun may dec feb next on at to in days am pm noon midnight tonight th tea 2028 every last until from before for hours';

const anyNow = fc
  .tuple(dayBetween('2026-01-01', '2030-12-31'), anyTime)
  .map(([day, time]) => instantOf(wallClockAt(day, time)));

const anyPiece = fc.oneof(fc.constantFrom(...WORDS.split(' ')), fc.nat(32).map(String), anyTime);
const anyJumble = fc
  .array(fc.tuple(anyPiece, fc.constantFrom(' ', ' ', ' ', '', '-', ' - ', ':', '.', '/')))
  .map((pieces) => pieces.flat().join(''));

it('gives dates that an event can hold, whatever is typed', () => {
  fc.assert(
    fc.property(fc.oneof(anyJumble, fc.string({ unit: 'binary' })), anyNow, (text, now) => {
      const { allDay, start, end, repeat = null } = parseQuickAdd(text, now);
      expect(v.is(EventSchema, anEvent({ allDay, start, end, repeat }))).toBe(true);
    }),
    { numRuns: 3000 },
  );
});

it('reads a title, a date and a time in any order, as either English locale prints them', () => {
  fc.assert(
    fc.property(
      dayBetween('2027-01-05', '2028-01-03'),
      anyTime,
      fc.constantFrom('en-US', 'en-GB'),
      fc.constantFrom('short', 'long'),
      fc.shuffledSubarray(['title', 'date', 'time'], { minLength: 3 }),
      (day, time, locale, length, order) => {
        const start = wallClockAt(day, time);
        const print = (fields) =>
          new Date(`${start}Z`).toLocaleString(locale, { ...fields, timeZone: 'UTC' });
        const parts = {
          title: 'Tea with 할머니',
          date: print({ weekday: length, month: length, day: 'numeric' }),
          time: print({ hour: '2-digit', minute: '2-digit' }),
        };
        const text = order.map((name) => parts[name]).join(' ');

        expect(parseQuickAdd(text, instantOf('2027-01-04T10:00'))).toMatchObject({
          title: parts.title,
          allDay: false,
          start,
          end: addMinutes(start, 60),
        });
      },
    ),
    { numRuns: 500 },
  );
});

it.each(AWKWARD_ZONES)('takes tomorrow from the local date in %s', (zone) => {
  inZone(zone, () => {
    const now = instantOf('2027-03-13T23:30');
    expect(parseQuickAdd('run tomorrow 9am', now).start).toBe('2027-03-14T09:00');
  });
});
