import { expect, it } from 'vitest';

import { oppositeTerm, seasonOf, SEASONS } from './season';
import { TERM_LONGITUDES } from './solarTerms';

it('gives each season six terms, from the Start of Spring', () => {
  const seasons = TERM_LONGITUDES.map((longitude) => seasonOf(longitude, { lat: 37.6, lon: 127 }));
  expect(seasons).toEqual(SEASONS.flatMap((season) => Array(6).fill(season)));
});

it('makes Minor Cold a summer term south of the equator', () => {
  expect(seasonOf(285, { lat: -33.9, lon: 151.2 })).toBe('summer');
});

it('takes the northern season when no place is known', () => {
  expect(seasonOf(285, null)).toBe('winter');
});

it('finds the Start of Autumn opposite the Start of Spring', () => {
  expect(oppositeTerm(315)).toBe(135);
});
