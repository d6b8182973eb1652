import { randomStream } from '@mistleaf/almanac/chance/random';
import { expect, it } from 'vitest';

import { meanIn } from '../testing/measures';
import { type Brush, stroke } from './brush';
import { into } from './deposit';
import { through } from './path';
import { boxOfMarks, newPlate } from './plate';
import { PRESSURE, taper } from './pressure';

const HEAD = { left: 110, top: 92, right: 190, bottom: 108 };
const TAIL = { left: 420, top: 92, right: 500, bottom: 108 };

function brushed(brush: Partial<Brush>, path = '100,100 500,100') {
  const plate = newPlate();
  const steady = { width: 24, ink: 1, pressure: taper(1), pulse: 0 };
  stroke(randomStream('test'), into(plate), through(path), { ...steady, ...brush });
  return plate;
}

function touched(brush: Partial<Brush>) {
  return brushed(brush).map((ink) => Number(ink > 0.1));
}

it('covers the paper to the end with a full brush', () => {
  expect(meanIn(touched({}), TAIL)).toBe(1);
});

it('lets the paper through as a stroke dries out', () => {
  const marked = touched({ runOut: 0.9 });
  expect(meanIn(marked, HEAD)).toBeGreaterThan(0.95);
  expect(meanIn(marked, TAIL)).toBeLessThan(0.5);
});

it('narrows as the brush lifts', () => {
  const marked = touched({ pressure: PRESSURE.nail });
  expect(meanIn(marked, TAIL)).toBeLessThan(meanIn(marked, HEAD) * 0.6);
});

it('is darker along one edge when laid on its side', () => {
  const plate = brushed({ side: 1 });
  const tip = meanIn(plate, { ...HEAD, bottom: 96 });
  expect(tip).toBeGreaterThan(2 * meanIn(plate, { ...HEAD, top: 104 }));
});

it('does not wrap round when it runs off the page', () => {
  expect(boxOfMarks(brushed({}, '-80,100 60,100'))?.right).toBeLessThan(80);
});
