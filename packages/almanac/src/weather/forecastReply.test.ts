import fc from 'fast-check';
import { expect, it } from 'vitest';

import { readForecastReply } from './forecastReply';

const DAILY = {
  time: ['2027-01-07', '2027-01-08'],
  weather_code: [45, 71],
  temperature_2m_max: [2.5, 0],
  temperature_2m_min: [-4, -7.5],
  sunrise: ['2027-01-07T07:47', '2027-01-08T07:46'],
  sunset: ['2027-01-07T17:29', '2027-01-08T17:30'],
};

const read = (changes, current) => readForecastReply({ daily: { ...DAILY, ...changes }, current });
const conditions = (days) => days.map(({ condition }) => condition);

it('reads a row for each day', () => {
  expect(read({})).toEqual([
    {
      date: '2027-01-07',
      condition: 'fog',
      tMin: -4,
      tMax: 2.5,
      sunrise: '07:47',
      sunset: '17:29',
    },
    {
      date: '2027-01-08',
      condition: 'snow',
      tMin: -7.5,
      tMax: 0,
      sunrise: '07:46',
      sunset: '17:30',
    },
  ]);
});

it.each([
  [[0, 1], 'clear'],
  [[2, 3], 'cloudy'],
  [[45, 48], 'fog'],
  [[51, 67], 'rain'],
  [[80, 99], 'rain'],
  [[71, 77], 'snow'],
  [[85, 86], 'snow'],
])('reads the codes %j as %s', (codes, condition) => {
  expect(conditions(read({ weather_code: codes }))).toEqual([condition, condition]);
});

it('shows a foggy morning as clear once it has cleared', () => {
  const days = read({}, { time: '2027-01-07T12:00', weather_code: 0 });
  expect(conditions(days)).toEqual(['clear', 'snow']);
});

it('does not give today the weather of last night', () => {
  const days = read({}, { time: '2027-01-06T23:45', weather_code: 0 });
  expect(conditions(days)).toEqual(['fog', 'snow']);
});

it.each([null, 1234])('keeps the daily code when the current one is %s', (code) => {
  const days = read({}, { time: '2027-01-07T12:00', weather_code: code });
  expect(conditions(days)).toEqual(['fog', 'snow']);
});

it.each(['time', 'weather_code', 'temperature_2m_max', 'temperature_2m_min'])(
  'leaves out a day whose %s is null',
  (column) => {
    expect(conditions(read({ [column]: [null, DAILY[column][1]] }))).toEqual(['snow']);
  },
);

it('leaves out a day that a short column does not reach', () => {
  expect(conditions(read({ temperature_2m_min: [-4] }))).toEqual(['fog']);
});

it.each([
  ['null', [null, null]],
  ['missing', undefined],
  ['midnight, as on polar days', ['2027-01-07T00:00', '2027-01-08T00:00']],
])('keeps a day without sun times when they are %s', (_, times) => {
  expect(read({ sunrise: times, sunset: times })[0]).toMatchObject({ sunrise: null, sunset: null });
});

it('refuses a forecast with no complete day', () => {
  expect(() => read({ weather_code: [null, null] })).toThrow('no complete day');
});

it('refuses any other JSON with the same clear error', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (json) => {
      expect(() => readForecastReply(json)).toThrow('not a forecast');
    }),
  );
});
