import { describe, expect, it } from 'vitest';

import { animalYear, dateInChinese, yearInChinese } from './lunarWords';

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
