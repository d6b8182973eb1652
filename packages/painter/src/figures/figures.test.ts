import { describe, expect, it } from 'vitest';

import { inkOn } from '../ink/marks';
import { through } from '../ink/path';
import { type Box, eachPixel, indexAt, type Plate } from '../ink/plate';
import { fillShape } from '../ink/shape';
import { newSheet } from '../ink/sheet';
import { totalIn } from '../testing/measures';
import { landWithin, painted, paintedOver } from '../testing/painted';
import type { Boat } from './boats/boat';
import type { Building } from './buildings/building';
import type { Person } from './people/person';

const FIGURE = { name: 'figure', distance: 0, at: { x: 200, y: 200 }, size: 100 };
const AROUND = { left: 100, top: 50, right: 300, bottom: 400 };
const ROOF = { left: 190, top: 152, right: 230, bottom: 164 };

function total(plate: Plate, part: Partial<Box> = {}) {
  return totalIn(plate, { ...AROUND, ...part });
}

function lowestOf(plate: Plate) {
  let lowest = 0;
  eachPixel(AROUND, (index, _, y) => (lowest = plate[index] > 0.3 ? y : lowest));
  return lowest;
}

function boat(changes: Partial<Boat> = {}) {
  return painted({ ...FIGURE, kind: 'boat', form: 'skiff', ...changes });
}

function house(changes: Partial<Building> = {}, sheet = newSheet()) {
  return paintedOver(sheet, { ...FIGURE, kind: 'building', form: 'tiledHouse', ...changes });
}

function scholar(changes: Partial<Person> = {}, sheet = newSheet()) {
  return paintedOver(sheet, { ...FIGURE, kind: 'person', form: 'scholar', ...changes });
}

describe('a boat', () => {
  it('is the same from the same seed', () => {
    expect(total(boat().ink)).toBe(total(boat().ink));
  });

  it('differs from another of its form', () => {
    const [one, other] = [boat({ name: 'one' }).ink, boat({ name: 'other' }).ink];
    const difference = one.map((ink, index) => Math.abs(ink - other[index]));
    expect(total(difference)).toBeGreaterThan(total(one) * 0.3);
  });

  it('ripples the water under it', () => {
    expect(total(boat().ink, { top: 206 })).toBeGreaterThan(10);
  });

  it('has no one aboard when it is moored', () => {
    const aboard = { right: 240, bottom: 180 };
    expect(total(boat().ink, aboard)).toBeGreaterThan(10);
    expect(total(boat({ moored: true }).ink, aboard)).toBe(0);
  });

  it('can face left', () => {
    const { lamps } = boat({ lantern: true, facing: 'left' });
    expect(total(lamps, { right: 200 })).toBeGreaterThan(total(lamps, { left: 200 }));
  });

  it('carries one lantern however many are aboard', () => {
    const manned = boat({ form: 'ferry', lantern: true });
    const empty = boat({ form: 'ferry', lantern: true, moored: true });
    expect(total(manned.lamps)).toBeCloseTo(total(empty.lamps));
  });
});

describe('a house', () => {
  it('lights a window at night', () => {
    expect(total(house().lamps)).toBeGreaterThan(30);
  });

  it('has a dark roof that snow turns white', () => {
    const { ink, snowInk } = house();
    expect(total(snowInk, ROOF)).toBeLessThan(total(ink, ROOF) * 0.1);
  });

  it('hides what is behind it', () => {
    const sheet = newSheet();
    fillShape(inkOn(sheet), through('100,100 300,100 300,300 100,300'), 2);
    expect(house({}, sheet).ink[indexAt(170, 188)]).toBeLessThan(0.2);
  });

  it('pales with distance', () => {
    const far = house({ distance: 0.9 });
    expect(total(far.ink)).toBeLessThan(total(house().ink) / 2);
  });

  it('digs into a slope, so that its low side does not float', () => {
    const onLevel = house({}, landWithin('100,300 300,300 300,400 100,400'));
    const onSlope = house({}, landWithin('100,270 300,330 300,400 100,400'));
    expect(lowestOf(onSlope.lamps)).toBeGreaterThan(lowestOf(onLevel.lamps) + 4);
  });
});

describe('a person', () => {
  const LEVEL = '100,300 300,300 300,400 100,400';

  it('settles on the ground below', () => {
    expect(Math.abs(lowestOf(scholar({}, landWithin(LEVEL)).ink) - 300)).toBeLessThan(5);
  });

  it('can be kept from settling', () => {
    expect(lowestOf(scholar({ settles: false }, landWithin(LEVEL)).ink)).toBeLessThan(205);
  });

  it('has a light only when given a lantern', () => {
    expect(total(scholar().lamps)).toBe(0);
    expect(total(scholar({ lantern: true }).lamps)).toBeGreaterThan(30);
  });

  it('can stand on a bridge', () => {
    const span = { at: { x: 200, y: 350 }, size: 300 };
    const sheet = painted({ ...FIGURE, ...span, kind: 'bridge', form: 'arch' });
    const hem = lowestOf(scholar({ robe: 'red' }, sheet).accents.cover);
    expect(Math.abs(hem - 252)).toBeLessThan(10);
  });
});

it('lights a window in each house of a village', () => {
  const houses = through('140,200 260,200');
  const sheet = painted({ ...FIGURE, kind: 'village', roofs: 'tiled', houses });
  expect(total(sheet.lamps, { right: 200 })).toBeGreaterThan(10);
  expect(total(sheet.lamps, { left: 200 })).toBeGreaterThan(10);
});

it('runs a wall along the ridge under its path', () => {
  const sheet = landWithin('100,350 200,250 300,350');
  const course = { path: through('110,100 290,100'), height: { far: 20, near: 20 } };
  paintedOver(sheet, { ...FIGURE, ...course, kind: 'wall' });
  expect(total(sheet.ink, { left: 185, right: 215, bottom: 270 })).toBeGreaterThan(30);
  expect(total(sheet.ink, { right: 140, bottom: 270 })).toBe(0);
});

it('makes the birds of a flock dwindle', () => {
  const flock = { places: through('150,200 260,200'), size: 80, lastSize: 30 };
  const sheet = painted({ ...FIGURE, ...flock, kind: 'birds', form: 'far' });
  const last = total(sheet.ink, { left: 220 });
  expect(last).toBeGreaterThan(0);
  expect(total(sheet.ink, { right: 220 })).toBeGreaterThan(last * 3);
});
