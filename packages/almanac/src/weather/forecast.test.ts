import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { coarse, daysAhead, ForecastSchema, isFresh } from './forecast';

const SEOUL = { lat: 37.566, lon: 126.978 };
const BUSAN = { lat: 35.102, lon: 129.03 };

const forecast = {
  ...coarse(SEOUL),
  fetchedAt: '2027-01-07T09:00:00.000Z',
  days: ['2027-01-07', '2027-01-08', '2027-01-09'].map((date) => ({
    date,
    condition: 'snow',
    tMin: -6,
    tMax: 1,
    sunrise: '07:47',
    sunset: '17:29',
  })),
};

describe('coarse coordinates', () => {
  it('keep one decimal', () => {
    expect(coarse({ lat: -33.8679, lon: 151.2073 })).toEqual({ lat: -33.9, lon: 151.2 });
  });

  it('do not change when rounded again', () => {
    const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (place) => {
        expect(coarse(coarse(place))).toEqual(coarse(place));
      }),
    );
  });
});

describe('a saved forecast', () => {
  it.each([
    ['fresh as it arrives', '09:00', true],
    ['fresh just short of three hours', '11:59', true],
    ['stale at three hours', '12:00', false],
    ['stale when its fetch time is in the future', '08:59', false],
  ])('is %s', (_, time, expected) => {
    expect(isFresh(forecast, SEOUL, new Date(`2027-01-07T${time}Z`))).toBe(expected);
  });

  it('is stale for another city', () => {
    expect(isFresh(forecast, BUSAN, new Date(forecast.fetchedAt))).toBe(false);
  });

  it('drops the days that have passed', () => {
    expect(daysAhead(forecast, SEOUL, '2027-01-08')).toEqual(forecast.days.slice(1));
  });

  it.each([
    ['another city', BUSAN],
    ['no place', null],
  ])('shows nothing for %s', (_, place) => {
    expect(daysAhead(forecast, place, '2027-01-07')).toEqual([]);
  });

  it('is read back whole', () => {
    expect(v.parse(ForecastSchema, JSON.parse(JSON.stringify(forecast)))).toEqual(forecast);
  });
});

describe('with no saved forecast', () => {
  it('nothing is fresh', () => {
    expect(isFresh(null, SEOUL, new Date(forecast.fetchedAt))).toBe(false);
  });

  it('no days lie ahead', () => {
    expect(daysAhead(null, SEOUL, '2027-01-07')).toEqual([]);
  });
});
