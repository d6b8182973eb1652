import { beforeAll, describe, expect, it } from 'vitest';

import { findGround } from '../ink/ground';
import { shift, through } from '../ink/path';
import type { Sheet } from '../ink/sheet';
import { around, meanIn } from '../testing/measures';
import { painted } from '../testing/painted';
import type { LandElement } from './elements';

const base = { name: 'land', distance: 0.3 };
const ridge = through('40,340 160,180 250,120 340,200 460,340');
const spur = through('40,120 380,150 40,200');
const way = { course: through('250,100 220,220 270,340'), farWidth: 40, nearWidth: 90 };
const AREA = around(250, 250, 240);

const LANDS: LandElement[] = [
  { ...base, kind: 'farRange', ridge, ink: 0.2 },
  { ...base, kind: 'wetPeak', ridge },
  { ...base, kind: 'dottedHill', ridge },
  { ...base, kind: 'bank', ridge, grain: 'earth' },
  { ...base, kind: 'terraces', highest: spur, lowest: shift(spur, 80, 120), count: 5, step: 12 },
  { ...base, kind: 'teaHill', ridge, step: 30 },
  { ...base, kind: 'sandbar', from: { x: 40, y: 250 }, to: { x: 460, y: 250 }, thickness: 24 },
  { ...base, kind: 'stones', at: { x: 250, y: 300 }, size: 120, count: 3 },
  { ...base, kind: 'path', ...way, steps: true },
  { ...base, kind: 'causeway', ...way },
];

describe.each(LANDS)('$kind', (land) => {
  let sheet: Sheet;

  beforeAll(() => {
    sheet = { ...painted(land), distance: land.distance };
  });

  it('can be stood on', () => {
    expect(findGround(sheet, { x: 250, y: 0 })).toBeDefined();
  });

  it('is whiter under snow', () => {
    expect(meanIn(sheet.snowInk, AREA)).toBeLessThan(meanIn(sheet.ink, AREA) * 0.8);
  });
});

it('draws a far range down from a firm crest into bare paper', () => {
  const { ink } = painted({ ...base, kind: 'farRange', ridge, ink: 0.2 });
  expect(meanIn(ink, around(250, 325))).toBeLessThan(meanIn(ink, around(250, 170)) / 10);
});

it("gives an earth bank more of the season's colour than a stony one", () => {
  const turfOf = (grain) => meanIn(painted({ ...base, kind: 'bank', ridge, grain }).turf, AREA);
  expect(turfOf('earth')).toBeGreaterThan(turfOf('stony'));
});
