import { expect, it } from 'vitest';

import { digestOf, meanIn } from '../testing/measures';
import { into } from './deposit';
import { through } from './path';
import { newPlate } from './plate';
import { fillShape } from './shape';
import { soak } from './wash';

const SQUARE = through('99.5,99.5 199.5,99.5 199.5,199.5 99.5,199.5');
const column = (left: number) => ({ left, right: left + 2, top: 110, bottom: 190 });

function soaked(dampness: number) {
  const plate = newPlate();
  soak(into(plate), { radius: 6, dampness }, (wet) => fillShape(wet, SQUARE, 0.5));
  return plate;
}

it('bleeds past its edge on damp paper', () => {
  expect(meanIn(soaked(1), column(95))).toBeGreaterThan(0.05);
});

it('dries with a darker rim on dry paper', () => {
  const plate = soaked(0);
  expect(meanIn(plate, column(100))).toBeGreaterThan(meanIn(plate, column(150)) * 1.05);
});

it('carries nothing over from the wash before', () => {
  expect(digestOf(soaked(0.5))).toBe(digestOf(soaked(0.5)));
});
