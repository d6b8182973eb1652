import { expect, it } from 'vitest';

import { settle } from './ground';
import { bodyOn, foliageOn, inkOn, lampOn, landOn, snowOn } from './marks';
import { through } from './path';
import { fillShape } from './shape';
import { newSheet } from './sheet';

const PIXEL = 5000;

it('hides ink, leaves and lamps behind a nearer body', () => {
  const sheet = newSheet();
  inkOn(sheet)(PIXEL, 1);
  foliageOn(sheet, { autumn: '#c04030' })(PIXEL, 1);
  lampOn(sheet)(PIXEL, 1);
  bodyOn(sheet)(PIXEL, 1);
  expect([sheet.ink[PIXEL], sheet.foliage.autumn.cover[PIXEL], sheet.lamps[PIXEL]]).toEqual([
    0, 0, 0,
  ]);
});

it('puts leaves only in the seasons that they are given', () => {
  const sheet = newSheet();
  foliageOn(sheet, { spring: '#e090a0' })(PIXEL, 2);
  expect(sheet.foliage.spring.cover[PIXEL]).toBeGreaterThan(0.9);
  expect(sheet.foliage.winter.cover[PIXEL]).toBe(0);
});

it('buries ink under snow, and keeps it for other weather', () => {
  const sheet = newSheet();
  inkOn(sheet)(PIXEL, 1);
  snowOn(sheet)(PIXEL, 1);
  expect([sheet.snowInk[PIXEL], sheet.ink[PIXEL]]).toEqual([0, 1]);
});

it('settles a near thing on the near bank, not on the hill behind it', () => {
  const sheet = newSheet();
  fillShape(landOn({ ...sheet, distance: 0.8 }), through('0,100 50,100 50,300 0,300'));
  fillShape(landOn({ ...sheet, distance: 0.1 }), through('0,200 50,200 50,300 0,300'));
  expect(settle({ ...sheet, distance: 0.1 }, { x: 20, y: 0 })).toEqual({ x: 20, y: 200 });
});
