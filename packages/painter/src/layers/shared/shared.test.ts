import { expect, it } from 'vitest';

import { sumOf, times } from '../../ink/numbers';
import { ALPHA, type Picture } from '../picture';
import { cloudPicture, mistPicture } from './drifting';
import { rainPicture, SHOWERS } from './falling';
import { MOON_RADIUS, moonPicture } from './moon';

function alphaAt({ pixels, width }: Picture, x: number, y: number) {
  return pixels[(y * width + x) * 4 + ALPHA];
}

/** How unlike two lines of pixels are, from 0 (the same) to 1 (no mark in common). */
function mismatch(first: number[], second: number[]) {
  const differences = first.map((value, place) => Math.abs(value - second[place]));
  return sumOf(differences) / sumOf([...first, ...second]);
}

it.each([
  { phase: 0, left: false, right: false },
  { phase: 90, left: false, right: true },
  { phase: 180, left: true, right: true },
  { phase: 270, left: true, right: false },
])('lights the proper side of the moon at $phase°', ({ phase, left, right }) => {
  const moon = moonPicture(phase);
  const isLit = (side: number) =>
    alphaAt(moon, (moon.width + side * MOON_RADIUS) / 2, moon.height / 2) > 128;
  expect([isLit(-1), isLit(1)]).toEqual([left, right]);
});

it('repeats rain downward without a seam', () => {
  const rain = rainPicture(SHOWERS.rainNear);
  const row = (y: number) => times(rain.width, (x) => alphaAt(rain, x, y));
  expect(mismatch(row(0), row(rain.height - 1))).toBeLessThan(0.25);
});

it.each([
  ['mist', mistPicture],
  ['cloud', cloudPicture],
])('repeats %s across without a seam', (_, paint) => {
  const sheet = paint();
  const column = (x: number) => times(sheet.height, (y) => alphaAt(sheet, x, y));
  expect(mismatch(column(0), column(sheet.width - 1))).toBeLessThan(0.03);
});
