import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addMinutes, minutesBetween, wallClockAt } from '../days/wallClock';
import { anyDay, anyTime } from '../testing/arbitraries';
import {
  timingDraftOf,
  usualTimingOn,
  withAllDay,
  withEndDay,
  withEndTime,
  withStartTime,
} from './timingDraft';

const timed = (start, end) => timingDraftOf({ allDay: false, start, end });

const anyTimed = fc.tuple(anyDay, anyTime, fc.nat(5000)).map(([day, time, minutes]) => {
  const start = wallClockAt(day, time);
  return timed(start, addMinutes(start, minutes));
});

describe('a new event', () => {
  it.each([
    ['2027-01-08', '2027-01-04T10:20', '2027-01-08T09:00'],
    ['2027-01-04', '2027-01-04T10:20', '2027-01-04T11:00'],
    ['2027-01-04', '2027-01-04T23:40', '2027-01-04T23:40'],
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

describe('a new end time', () => {
  it.each([
    ['comes back to the first day', '01T23:00', '02T00:00', '23:30', '01T23:30'],
    ['runs on through the night', '01T22:00', '01T23:00', '01:00', '02T01:00'],
    ['just before the start is left as a mistake', '01T09:00', '01T10:00', '08:00', '01T08:00'],
    ['keeps the morning of a long night', '01T17:00', '02T09:00', '10:00', '02T10:00'],
    ['keeps the last of several days', '01T09:00', '03T10:00', '17:00', '03T17:00'],
  ])('%s', (_, start, end, time, newEnd) => {
    const timing = timed(`2027-03-${start}`, `2027-03-${end}`);
    expect(withEndTime(timing, time).end).toBe(`2027-03-${newEnd}`);
  });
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
