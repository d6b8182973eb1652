import { expect, it } from 'vitest';

import { pathOf } from './trace';

it('passes through each of its points', () => {
  expect(pathOf('0,0 10,20 30,0')).toContainEqual({ x: 10, y: 20 });
});

it('swings wide round a bend', () => {
  expect(pathOf('0,0 10,0 10,10').some(({ x }) => x > 10)).toBe(true);
});

it('turns sharply at a slash', () => {
  expect(pathOf('0,0 10,0 / 10,10').every(({ x, y }) => y === 0 || x === 10)).toBe(true);
});
