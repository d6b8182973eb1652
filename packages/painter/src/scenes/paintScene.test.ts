import { expect, it } from 'vitest';

import { through } from '../ink/path';
import { WIDTH } from '../ink/plate';
import { digestOf } from '../testing/measures';
import { painted } from '../testing/painted';
import type { SceneElement } from './scene';

function reeds(name: string, y: number, variant?: number): SceneElement {
  const along = through(`200,${y} 300,${y}`);
  return { kind: 'reeds', name, variant, distance: 0.1, along, height: 90, count: 5 };
}

function inkOf(...elements: SceneElement[]) {
  const { ink } = painted(...elements);
  const divide = 1000 * WIDTH;
  return { upper: digestOf(ink.subarray(0, divide)), lower: digestOf(ink.subarray(divide)) };
}

const original = inkOf(reeds('far reeds', 600), reeds('near reeds', 1600));

it('paints the same pixels every time', () => {
  expect(inkOf(reeds('far reeds', 600), reeds('near reeds', 1600))).toEqual(original);
});

it('leaves the other elements alone when one is edited', () => {
  const edited = inkOf(reeds('far reeds', 600, 2), reeds('near reeds', 1600));
  expect(edited.upper).not.toBe(original.upper);
  expect(edited.lower).toBe(original.lower);
});

it('leaves the other elements alone when one is removed', () => {
  expect(inkOf(reeds('near reeds', 1600)).lower).toBe(original.lower);
});
