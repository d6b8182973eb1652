import { expect, it } from 'vitest';

import { through } from '../ink/path';
import { PAGE } from '../ink/plate';
import type { WetPeak } from '../land/hills/wetPeak';
import { around, meanIn } from '../testing/measures';
import { painted } from '../testing/painted';

const base = { name: 'water', distance: 0.3 };
const PEAK: WetPeak = {
  ...base,
  kind: 'wetPeak',
  name: 'peak',
  ridge: through('100,420 170,160 250,80 330,170 400,420'),
};
const river = painted({
  ...base,
  kind: 'river',
  course: through('300,100 300,300 300,500'),
  farWidth: 120,
  nearWidth: 160,
  bankWidth: 200,
});

it('marks still water below its far shore only', () => {
  const { water } = painted({ ...base, kind: 'stillWater', top: 1800 });
  expect([meanIn(water, around(600, 1700)), meanIn(water, around(600, 2000))]).toEqual([0, 1]);
});

it('reflects a peak under itself, and not beside it', () => {
  const { ink } = painted(PEAK, { ...base, kind: 'reflection', shore: 440, depth: 400 });
  expect(meanIn(ink, around(250, 590, 40))).toBeGreaterThan(0.05);
  expect(meanIn(ink, around(700, 590, 40))).toBeCloseTo(0, 5);
});

it('gives a river banks to stand on, and no footing in its water', () => {
  const { ground } = river;
  expect(meanIn(ground, around(420, 400))).toBeGreaterThan(0);
  expect(meanIn(ground, around(300, 400))).toBe(0);
});

it('sets far waves further off than near ones, so that fog takes them first', () => {
  const { nearness } = painted({
    ...base,
    kind: 'sea',
    horizon: 1900,
    swell: 15,
    facing: 'left',
    calms: [],
    ink: 1,
  });
  const far = meanIn(nearness, { ...PAGE, top: 1900, bottom: 1960 });
  expect(far).toBeLessThan(meanIn(nearness, { ...PAGE, top: 2100 }) / 4);
});

it('hangs dark water from the white crest of a breaker', () => {
  const crest = through('100,400 400,300 700,400');
  const { ink } = painted({ ...base, kind: 'breaker', crest, height: 200, facing: 'left' });
  expect(meanIn(ink, around(400, 420))).toBeGreaterThan(3 * meanIn(ink, around(400, 305)));
});

it('lets a sweep run dry towards its end', () => {
  const paths = [through('100,300 1100,300')];
  const { ink } = painted({ ...base, kind: 'sweeps', paths, width: 80, ink: 0.5, wetness: 0 });
  expect(meanIn(ink, around(950, 300))).toBeLessThan(meanIn(ink, around(350, 300)) / 2);
});

it('makes a shoal that birds can stand on', () => {
  const { ground } = painted({
    ...base,
    kind: 'shoal',
    farShore: through('0,200 700,280'),
    nearShore: through('0,400 700,300'),
  });
  expect(meanIn(ground, around(200, 300))).toBeGreaterThan(0);
});

it('leaves the water bare between the dark banks of a river', () => {
  const { ink } = river;
  expect(meanIn(ink, around(300, 400))).toBeLessThan(meanIn(ink, around(420, 400)) / 10);
});

it('hides the land behind surf', () => {
  const surf = painted(PEAK, {
    ...base,
    kind: 'surf',
    along: through('130,200 370,200'),
    height: 60,
    facing: 'left',
  });
  const froth = around(250, 192, 8);
  expect(meanIn(surf.ink, froth)).toBeLessThan(meanIn(painted(PEAK).ink, froth) / 4);
});

it('keeps a cascade luminous', () => {
  const { mist } = painted({
    ...base,
    kind: 'cascade',
    lip: { x: 400, y: 300 },
    width: 240,
    drop: 90,
    facing: 'right',
  });
  expect(meanIn(mist, around(415, 335))).toBeGreaterThan(0.9);
});
