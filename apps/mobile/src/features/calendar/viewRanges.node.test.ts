import { expect, it } from 'vitest';

import { monthsLabel, viewRangeOf, stepView } from './viewRanges';

it('steps from January 31 into February, not over it', () => {
  expect(viewRangeOf('month', stepView('month', '2027-01-31', 1), 1)).toEqual({
    from: '2027-02-01',
    to: '2027-02-28',
  });
});

it('steps a year on from a leap day to a date that exists', () => {
  expect(stepView('year', '2028-02-29', 1)).toBe('2029-02-01');
});

it('names both months of a week that lies in two', () => {
  expect(monthsLabel(viewRangeOf('week', '2027-01-01', 1))).toBe('Dec – Jan');
});
