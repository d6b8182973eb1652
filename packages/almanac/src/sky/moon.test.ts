import { expect, it } from 'vitest';

import { moonPhaseAt } from './moon';

const FIRST_QUARTER = new Date('2027-01-15T20:35Z');

it('is full during a lunar eclipse', () => {
  expect(moonPhaseAt(new Date('2026-03-03T11:34Z'), null)).toBeCloseTo(180, 0);
});

it('waxes from the right in the north', () => {
  expect(moonPhaseAt(FIRST_QUARTER, { lat: 37.6, lon: 127 })).toBeCloseTo(90, 0);
});

it('waxes from the left in the south', () => {
  expect(moonPhaseAt(FIRST_QUARTER, { lat: -33.9, lon: 151.2 })).toBeCloseTo(270, 0);
});
