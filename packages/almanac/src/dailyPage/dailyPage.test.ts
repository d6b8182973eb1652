import { expect, it } from 'vitest';

import { paintingIdOf } from './dailyPage';

it.each([
  ['2027-01-01', 2],
  ['2027-02-28', 60],
  ['2027-03-01', 1],
])('shows on %s painting %i', (day, id) => {
  expect(paintingIdOf(day)).toBe(id);
});
