import { expect, it } from 'vitest';

import { aRepeat } from '../testing/records';
import { nextDays } from './nearestDays';
import { choiceOf, LUNAR_REPEATS, SOLAR_REPEATS, usualEnd, withChoice } from './repeatChoice';
import { NO_REPEAT } from './repeatRule';

const firstDay = '2027-01-31';
const repeating = [...SOLAR_REPEATS, ...LUNAR_REPEATS].filter((choice) => choice !== 'none');

it.each(repeating)('reads a rule made from "%s" as that choice', (choice) => {
  expect(choiceOf(withChoice(NO_REPEAT, choice, firstDay))).toBe(choice);
});

it.each(repeating)('first offers "%s" an end that leaves it room to repeat', (choice) => {
  const rule = withChoice(NO_REPEAT, choice, firstDay);
  const repeat = { ...rule, until: usualEnd(rule, firstDay) };
  expect(nextDays({ firstDay, repeat }, firstDay, 2, 'chinese')).toHaveLength(2);
});

it('saves "daily" as all seven weekdays, every week', () => {
  expect(withChoice(aRepeat({ interval: 2 }), 'daily', firstDay)).toMatchObject({
    type: 'weekdays',
    interval: 1,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
  });
});

it('keeps the interval when the same choice is picked again', () => {
  expect(withChoice(aRepeat({ interval: 2 }), 'weekly', firstDay).interval).toBe(2);
});
