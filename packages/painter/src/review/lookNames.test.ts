import { expect, it } from 'vitest';

import { looksCalled } from './lookNames';

it('reads a look’s words in any order', () => {
  expect(looksCalled('night-90-rain-autumn')).toEqual([
    { season: 'autumn', condition: 'rain', light: 'night', moonPhase: 90 },
  ]);
});

it('lists forty different looks as "all"', () => {
  expect(new Set(looksCalled('all').map((look) => JSON.stringify(look))).size).toBe(40);
});

it('names a word that it does not know', () => {
  expect(() => looksCalled('spring,fall')).toThrow('"fall"');
});
