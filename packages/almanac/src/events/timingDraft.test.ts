import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addMinutes, minutesBetween, wallClockAt } from '../days/wallClock';
import { anyDay, anyTime } from '../testing/arbitraries';
import { timingDraftOf, usualTimingOn, withAllDay, withEndDay, withStartTime } from './timingDraft';

const timed = (start, end) => timingDraftOf({ allDay: false, start, end });

const anyTimed = fc.tuple(anyDay, anyTime, fc.nat(5000)).map(([day, time, minutes]) => {
  const start = wallClockAt(day, time);
  return timed(start, addMinutes(start, minutes));
});

describe('a new event', () => {
  it.each([
    ['2027-01-08', '2027-01-04T10:20', '2027-01-08T09:00'],
    ['2027-01-04', '2027-01-04T10:20', '2027-01-04T11:00'],
    ['2027-01-04', '2027-01-04T23:40', '2027-01-04T23:00'],
  ])('for %s, made at %s, starts at %s', (day, now, start) => {
    expect(usualTimingOn(day, now)).toMatchObject({ start, end: addMinutes(start, 60) });
  });
});

it('lasts as long after its start time moves', () => {
  fc.assert(
    fc.property(anyTimed, anyTime, (timing, time) => {
      const moved = withStartTime(timing, time);
      expect(minutesBetween(moved.start, moved.end)).toBe(minutesBetween(timing.start, timing.end));
    }),
  );
});

describe('switching all-day', () => {
  it('on and off again changes nothing', () => {
    fc.assert(
      fc.property(anyTimed, (timing) => {
        expect(withAllDay(withAllDay(timing, true), false)).toEqual(timing);
      }),
      { examples: [[timed('2027-01-04T23:00', '2027-01-05T00:00')]] },
    );
  });

  it('makes one day of an event that ends at midnight', () => {
    expect(withAllDay(timed('2027-01-04T23:00', '2027-01-05T00:00'), true).end).toBe('2027-01-04');
  });

  it('off lets overnight hours end the next morning', () => {
    const twoDays = withAllDay(timed('2027-01-04T22:00', '2027-01-05T06:00'), true);
    expect(withAllDay(withEndDay(twoDays, '2027-01-04'), false).end).toBe('2027-01-05T06:00');
  });
});
