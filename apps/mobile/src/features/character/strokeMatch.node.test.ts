import { PAINTINGS } from '@mistleaf/almanac/paintings/catalogue';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { guidesOf } from './guides';
import { filledIn, matchesStroke } from './strokeMatch';

const STROKES = PAINTINGS.flatMap(({ character: { glyph } }) =>
  guidesOf(glyph).map((guide, at) => ({ name: `${glyph} ${at + 1}`, guide })),
);

const strokesWhere = (holds) => STROKES.filter(({ guide }) => holds(guide)).map(({ name }) => name);

const shifted = (path, by) => path.map(({ x, y }) => ({ x: x + by.x, y: y + by.y }));

const shaken = (path, phase) =>
  filledIn(path).map(({ x, y }, at) => ({
    x: x + 0.02 * Math.sin(phase + at * 0.5),
    y: y + 0.02 * Math.cos(phase + at * 0.7),
  }));

describe('on every stroke of the sixty characters', () => {
  const offset = fc.double({ min: -0.05, max: 0.05, noNaN: true });

  it('accepts a shaky, honest trace', () => {
    fc.assert(
      fc.property(fc.record({ x: offset, y: offset }), fc.nat(100), (by, phase) => {
        const refused = (guide) => !matchesStroke(shaken(shifted(guide, by), phase), guide);
        expect(strokesWhere(refused)).toEqual([]);
      }),
      { numRuns: 12 },
    );
  });

  it('refuses a tap, though the finger slips a little', () => {
    const tapOn = ([start]) => [start, { x: start.x + 0.015, y: start.y + 0.015 }];
    expect(strokesWhere((guide) => matchesStroke(tapOn(guide), guide))).toEqual([]);
  });

  it('refuses a backwards stroke', () => {
    expect(strokesWhere((guide) => matchesStroke([...guide].reverse(), guide))).toEqual([]);
  });
});

describe('on a straight stroke', () => {
  const guide = [
    { x: 0.1, y: 0.5 },
    { x: 0.9, y: 0.5 },
  ];

  it('accepts a trace 11% of the box away', () => {
    expect(matchesStroke(shifted(guide, { x: 0, y: 0.11 }), guide)).toBe(true);
  });

  it('refuses a trace 13% of the box away', () => {
    expect(matchesStroke(shifted(guide, { x: 0, y: 0.13 }), guide)).toBe(false);
  });

  it('refuses a trace that stops short', () => {
    expect(matchesStroke([guide[0], { x: 0.7, y: 0.5 }], guide)).toBe(false);
  });

  it('refuses a trace that makes a detour', () => {
    const detour = [guide[0], { x: 0.5, y: 0.5 }, { x: 0.5, y: 0.2 }, { x: 0.5, y: 0.5 }, guide[1]];
    expect(matchesStroke(detour, guide)).toBe(false);
  });
});
