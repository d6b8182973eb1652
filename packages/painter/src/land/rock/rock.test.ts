import { expect, it } from 'vitest';

import { findGround } from '../../ink/ground';
import { through } from '../../ink/path';
import { PAGE } from '../../ink/plate';
import { around, digestOf, meanIn } from '../../testing/measures';
import { painted } from '../../testing/painted';
import type { Rock } from './element';

const ROCK: Rock = {
  kind: 'rock',
  name: 'rock',
  distance: 0.2,
  hand: 'monumental',
  cragSize: 40,
  outline: through('60,460 80,140 160,100 280,100 360,140 380,460'),
};
const FACE = around(220, 280, 100);
const TERRACE = through('120,110 220,90 320,110 220,135');
const plain = painted(ROCK);

it('paints the same pixels from the same seed', () => {
  expect(digestOf(painted(ROCK).ink)).toBe(digestOf(plain.ink));
});

it('hides a far mass behind a near one', () => {
  const both = painted({ ...ROCK, name: 'far', distance: 0.8 }, ROCK);
  expect(meanIn(both.ink, FACE)).toBeCloseTo(meanIn(plain.ink, FACE), 4);
});

it('lets snow settle on the summit more than on the sheer face', () => {
  const unsnowed = (box) => meanIn(plain.snowInk, box) / meanIn(plain.ink, box);
  const summit = { left: 150, top: 105, right: 290, bottom: 125 };
  expect(unsnowed(summit)).toBeLessThan(unsnowed(FACE) * 0.7);
});

it('leaves more out when asked for bare stone', () => {
  const inkWith = (bare) => meanIn(painted({ ...ROCK, bare }).ink, FACE);
  expect(inkWith(1)).toBeLessThan(inkWith(0) / 2);
});

it('dissolves into bare paper below the mist', () => {
  const sheet = painted({ ...ROCK, fade: { from: 180, to: 300 } });
  expect(meanIn(sheet.ink, around(220, 420))).toBe(0);
});

it('shows the paper through a hole', () => {
  const sheet = painted({ ...ROCK, holes: [through('150,220 270,220 270,340 150,340')] });
  expect(meanIn(sheet.solid, around(225, 290))).toBe(0);
});

it('ends at its waterline', () => {
  const sheet = painted({ ...ROCK, waterline: 330 });
  expect(meanIn(sheet.solid, around(220, 380))).toBe(0);
});

it('gives a footing on a terrace', () => {
  const sheet = { ...painted({ ...ROCK, terrace: TERRACE }), distance: ROCK.distance };
  expect(findGround(sheet, { x: 220, y: 0 })?.y).toBeCloseTo(90, -1);
});

it('leaves a waterfall as bare paper between dark walls', () => {
  const falls = [{ course: through('220,150 220,420'), lipWidth: 36, footWidth: 50 }];
  const { ink } = painted({ ...ROCK, falls });
  expect(meanIn(ink, around(220, 320, 8))).toBeLessThan(meanIn(ink, FACE) / 4);
});

it('grows bushes that colour in autumn and are bare in winter', () => {
  const { foliage } = painted({ ...ROCK, bushes: 4 });
  expect(meanIn(foliage.autumn.cover, PAGE)).toBeGreaterThan(0);
  expect(meanIn(foliage.winter.cover, PAGE)).toBe(0);
});

it("takes less of the season's colour when asked for less turf", () => {
  const { turf } = painted({ ...ROCK, turf: 0.5 });
  expect(meanIn(turf, FACE)).toBeCloseTo(meanIn(plain.turf, FACE) / 2);
});
