import { expect, it } from 'vitest';

import { paintingIdOf } from '../dailyPage/dailyPage';
import { addDays } from '../days/day';
import { daysIn } from '../days/ranges';
import { paintingOf, PAINTINGS } from './catalogue';

it('numbers the paintings from 1 to 60', () => {
  expect(PAINTINGS.map(({ id }) => id)).toEqual(Array.from({ length: 60 }, (_, at) => at + 1));
});

it('gives each painting a character of its own', () => {
  expect(new Set(PAINTINGS.map(({ character }) => character.glyph)).size).toBe(60);
});

it("names each painting's character in its title", () => {
  const strays = PAINTINGS.filter(
    ({ title, character }) => !title.chinese.includes(character.glyph),
  );
  expect(strays).toEqual([]);
});

it('never shows one family on neighbouring days, across New Year and leap years too', () => {
  const familyOn = (day) => paintingOf(paintingIdOf(day)).family;
  const repeats = daysIn({ from: '2027-01-01', to: '2029-01-31' }).filter(
    (day) => familyOn(day) === familyOn(addDays(day, 1)),
  );
  expect(repeats).toEqual([]);
});
