import { describe, expect, it } from 'vitest';

import { formatsFor } from './formats';
import { animalYear, dateInChinese, yearInChinese } from './lunarWords';

const american = formatsFor({ clock: 12, weekStart: 0, temperatureUnit: 'fahrenheit' });
const european = formatsFor({ clock: 24, weekStart: 1, temperatureUnit: 'celsius' });

describe('times and temperatures', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['15:30', '3:30 PM'],
  ])('writes %s on the 12-hour clock as %s', (time, text) => {
    expect(american.time(time)).toBe(text);
  });

  it('converts to Fahrenheit', () => {
    expect(american.temperature(20)).toBe('68°');
  });

  it('never writes minus zero', () => {
    expect(european.temperature(-0.3)).toBe('0°');
  });
});

describe('lunar dates', () => {
  it.each([
    [{ month: 1, day: 1, leap: false }, '正月初一'],
    [{ month: 5, day: 10, leap: true }, '閏五月初十'],
    [{ month: 8, day: 15, leap: false }, '八月十五'],
    [{ month: 10, day: 20, leap: false }, '十月二十'],
    [{ month: 11, day: 21, leap: false }, '十一月廿一'],
    [{ month: 12, day: 30, leap: false }, '十二月三十'],
  ])('writes %o as %s', (date, text) => {
    expect(dateInChinese(date)).toBe(text);
  });

  it('names 2027 by its stem and branch', () => {
    expect(yearInChinese(2027)).toBe('丁未年');
  });

  it('has a cat in Vietnam where China has a rabbit', () => {
    expect(animalYear(2023, 'vietnamese')).toBe('Year of the Cat');
  });
});
