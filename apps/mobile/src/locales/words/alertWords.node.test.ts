import { expect, it } from 'vitest';

import { formatsFor } from '../formats';
import { allDayLeadLabel, timedLeadLabel } from './alertWords';

const formats = formatsFor({ clock: 24, weekStart: 1, temperatureUnit: 'celsius' });

it.each([
  [0, 'At the start'],
  [90, '90 minutes before'],
  [60, '1 hour before'],
  [2880, '2 days before'],
  [10_080, '1 week before'],
])('writes a timed event’s lead of %i as "%s"', (minutes, label) => {
  expect(timedLeadLabel(minutes)).toBe(label);
});

it.each([
  [-540, '9:00 on the day'],
  [360, '18:00 the day before'],
  [2340, '9:00, 2 days before'],
  [9540, '9:00, 1 week before'],
])('writes an all-day event’s lead of %i as "%s"', (minutes, label) => {
  expect(allDayLeadLabel(minutes, formats)).toBe(label);
});
