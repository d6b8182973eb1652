import { expect, it } from 'vitest';

import { habitsIn } from '../testing/records';
import { firstSettings, NO_REGION } from './settings';

const settingsIn = (country) => firstSettings(habitsIn(country));

it.each([
  ['KR', 'korean'],
  ['VN', 'vietnamese'],
  ['US', 'chinese'],
])('starts a phone from %s on the %s lunar calendar', (country, calendar) => {
  expect(settingsIn(country).lunarCalendar).toBe(calendar);
});

it("takes holidays from the phone's country", () => {
  expect(settingsIn('JP').region).toBe('JP');
});

it("shows no other country's holidays where it has no table", () => {
  expect(settingsIn('AQ').region).toBe(NO_REGION);
});
