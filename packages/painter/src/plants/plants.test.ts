import { describe, expect, it } from 'vitest';

import { findGround } from '../ink/ground';
import { through } from '../ink/path';
import { boxOfMarks, eachPixel } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import { digestOf, meanIn } from '../testing/measures';
import { landWithin, painted, paintedOver } from '../testing/painted';
import type { PlantElement } from './elements';

const AREA = { left: 0, top: 0, right: 600, bottom: 600 };
const base = { name: 'plant', distance: 0 };
const standing = { ...base, foot: { x: 300, y: 400 }, height: 180 };
const stand = { ...base, along: through('220,400 380,400'), height: 120, count: 4 };
const maple = { ...standing, kind: 'broadleaf', species: 'maple' } as const;
const loneMaple = painted(maple);

const groundAt = (y: number) => landWithin(`100,${y} 500,${y} 500,600 100,600`);

function colorOf({ cover, colors }: Sheet['accents']) {
  const sum = { red: 0, green: 0 };
  eachPixel(AREA, (index) => {
    sum.red += cover[index] * colors[index * 3];
    sum.green += cover[index] * colors[index * 3 + 1];
  });
  return sum;
}

describe('through the year', () => {
  it('leaves a broadleaf bare in winter', () => {
    const { foliage } = loneMaple;
    expect(meanIn(foliage.summer.cover, AREA)).toBeGreaterThan(0);
    expect(meanIn(foliage.winter.cover, AREA)).toBe(0);
  });

  it('fills a crown out from spring to summer', () => {
    const { spring, summer } = loneMaple.foliage;
    expect(meanIn(summer.cover, AREA)).toBeGreaterThan(1.4 * meanIn(spring.cover, AREA));
  });

  it('turns a maple from green to red in autumn', () => {
    const { foliage } = loneMaple;
    const [summer, autumn] = [colorOf(foliage.summer), colorOf(foliage.autumn)];
    expect(summer.green).toBeGreaterThan(summer.red);
    expect(autumn.red).toBeGreaterThan(1.5 * autumn.green);
  });

  it('covers a peach in pink in spring', () => {
    const { red, green } = colorOf(painted({ ...maple, species: 'peach' }).foliage.spring);
    expect(red).toBeGreaterThan(1.3 * green);
  });

  it('has a plum in flower in winter', () => {
    const { red, green } = colorOf(painted({ ...standing, kind: 'plum' }).foliage.winter);
    expect(red).toBeGreaterThan(1.3 * green);
  });

  it('strips a willow bough to its wands in winter', () => {
    const bough = {
      trunk: through('100,60 300,60'),
      girth: 14,
      tresses: [through('300,60 300,500')],
    };
    const { ink, foliage } = painted({ ...base, ...bough, kind: 'willowBough' });
    const below = { ...AREA, top: 200 };
    expect(meanIn(ink, below)).toBeGreaterThan(0);
    expect(meanIn(foliage.summer.cover, below)).toBeGreaterThan(0);
    expect(meanIn(foliage.winter.cover, below)).toBe(0);
  });

  it('lets a lotus die back to its stalks in winter', () => {
    const { summer, winter } = painted({ ...stand, kind: 'lotus' }).foliage;
    const shareLeft = meanIn(winter.cover, AREA) / meanIn(summer.cover, AREA);
    expect(shareLeft).toBeGreaterThan(0);
    expect(shareLeft).toBeLessThan(0.5);
  });
});

describe('on the ground', () => {
  it('stands a tree on the ground under it', () => {
    const { ink } = paintedOver(groundAt(500), { ...maple, foot: { x: 300, y: 100 } });
    expect(meanIn(ink, { left: 295, top: 496, right: 305, bottom: 502 })).toBeGreaterThan(0.3);
    expect(meanIn(ink, { ...AREA, bottom: 200 })).toBe(0);
  });

  it('spreads roots only where there is ground to grip', () => {
    const pine = {
      ...base,
      kind: 'pine',
      trunk: through('300,400 300,100'),
      girth: 40,
      boughs: [],
    } satisfies PlantElement;
    const belowFoot = { ...AREA, top: 428 };
    expect(meanIn(paintedOver(groundAt(400), pine).ochre, belowFoot)).toBeGreaterThan(0);
    expect(meanIn(painted(pine).ochre, belowFoot)).toBe(0);
  });

  it('keeps reeds in the water above a bank that lies far below them', () => {
    const { ink } = paintedOver(groundAt(550), { ...stand, kind: 'reeds' });
    expect(boxOfMarks(ink)?.bottom).toBeLessThan(430);
  });
});

describe('a meadow', () => {
  const meadow = { ...base, kind: 'meadow', brow: through('0,200 600,200'), depth: 200 } as const;

  it('can be stood on at its brow', () => {
    const ground = findGround(painted(meadow), { x: 300, y: 0 });
    expect(ground?.y).toBeGreaterThan(180);
    expect(ground?.y).toBeLessThan(220);
  });

  it('has dissolved by its depth', () => {
    expect(boxOfMarks(painted(meadow).ink)?.bottom).toBeLessThan(420);
  });
});

describe('in still water', () => {
  const mirror = { ...base, kind: 'mirroredPlants', shore: 420, depth: 180 } as const;
  const water = { ...AREA, top: 430 };

  it('mirrors a tree’s leaves only in the seasons that it has them', () => {
    const { autumn, winter } = painted(maple, mirror).foliage;
    expect(meanIn(autumn.cover, water)).toBeGreaterThan(0);
    expect(meanIn(winter.cover, water)).toBe(0);
  });

  it('leaves out a tree on a further shore', () => {
    const { ink } = painted({ ...maple, distance: 0.8 }, mirror);
    expect(meanIn(ink, water)).toBe(0);
  });
});

describe('in weather', () => {
  it('caps a withered lotus leaf with snow', () => {
    const leaf = { stalk: through('300,550 300,200'), radius: 120, openness: 0.5, ink: 1 };
    const { snow } = painted({ ...base, kind: 'nearLotus', leaves: [leaf], flowers: [] });
    expect(meanIn(snow, { left: 290, top: 185, right: 310, bottom: 195 })).toBeGreaterThan(0.3);
  });

  it('lays snow on top of a level limb', () => {
    const { snow } = painted({
      ...base,
      kind: 'pine',
      trunk: through('50,300 70,300 90,300 110,300 130,300 500,300'),
      girth: 12,
      boughs: [],
    });
    const span = { left: 70, right: 130 };
    expect(meanIn(snow, { ...span, top: 285, bottom: 295 })).toBeGreaterThan(0.3);
    expect(meanIn(snow, { ...span, top: 304, bottom: 314 })).toBe(0);
  });

  it('blows a willow’s wands with the wind', () => {
    const lee = { ...AREA, left: 330 };
    const leavesInLee = (wind: number) =>
      meanIn(painted({ ...standing, kind: 'willow', wind }).foliage.summer.cover, lee);
    expect(leavesInLee(0.5)).toBeGreaterThan(1.5 * leavesInLee(-0.5));
  });

  it('loses the foot of a grove in mist', () => {
    const { ink } = painted({ ...stand, kind: 'grove', mist: { fade: { from: 340, to: 370 } } });
    expect(meanIn(ink, { ...AREA, bottom: 340 })).toBeGreaterThan(0);
    expect(meanIn(ink, { ...AREA, top: 390 })).toBe(0);
  });
});

describe('the hand', () => {
  it('paints the same tree again under the same name', () => {
    expect(digestOf(painted(maple).ink)).toBe(digestOf(loneMaple.ink));
  });

  it('paints another tree under another name', () => {
    expect(digestOf(painted({ ...maple, name: 'another' }).ink)).not.toBe(digestOf(loneMaple.ink));
  });

  it('pales a tree with distance', () => {
    const inkAt = (distance: number) => meanIn(painted({ ...maple, distance }).ink, AREA);
    expect(inkAt(0.8)).toBeLessThan(inkAt(0) / 2);
  });

  it('writes the last bamboo culm darker than the first', () => {
    const culms = [through('150,500 150,200'), through('450,500 450,200')];
    const { ink } = painted({ ...base, kind: 'bamboo', culms });
    expect(meanIn(ink, { ...AREA, left: 300 })).toBeGreaterThan(
      2 * meanIn(ink, { ...AREA, right: 300 }),
    );
  });
});
