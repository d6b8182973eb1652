import fc from 'fast-check';
import { expect, it } from 'vitest';

import { CELL, cellLayoutFor, fitCell, LEAST_CELL_HEIGHT } from './cellLayout';

const usual = cellLayoutFor(55, 82, 1);
const smallest = cellLayoutFor(45, LEAST_CELL_HEIGHT, 1);

function fit(layout, content) {
  return fitCell(layout, {
    planCount: 0,
    showTitles: true,
    holiday: '',
    hasStamp: false,
    ...content,
  });
}

it('shows two titles in the smallest cell', () => {
  expect(fit(smallest, { planCount: 2 }).shownCount).toBe(2);
});

it('gives up a title to make room for the count', () => {
  expect(fit(smallest, { planCount: 3 }).shownCount).toBe(1);
});

it('keeps titles clear of the stamp at the foot of a small cell', () => {
  expect(fit(smallest, { planCount: 2, hasStamp: true }).shownCount).toBe(1);
});

it('puts the holiday before any title', () => {
  expect(fit(smallest, { planCount: 2, holiday: 'Spring Festival' })).toEqual({
    holidayLines: 1,
    shownCount: 0,
  });
});

it('lets a holiday’s name run on into free lines', () => {
  expect(fit(usual, { planCount: 1, holiday: 'Spring Festival' }).holidayLines).toBe(2);
});

it('breaks no word of a holiday’s name', () => {
  expect(fit(usual, { holiday: 'Independence Day' }).holidayLines).toBe(1);
});

it('keeps dots to one line', () => {
  expect(fit(usual, { planCount: 20, showTitles: false }).shownCount).toBe(6);
});

it('shows fewer titles in larger text', () => {
  expect(fit(usual, { planCount: 9 }).shownCount).toBe(3);
  expect(fit(cellLayoutFor(55, 82, 1.2), { planCount: 9 }).shownCount).toBe(2);
});

it('never puts more in a cell than it holds', () => {
  const layouts = fc
    .tuple(fc.integer({ min: 45, max: 103 }), fc.integer({ min: LEAST_CELL_HEIGHT, max: 220 }))
    .map(([width, height]) => cellLayoutFor(width, height, 1));
  const contents = fc.record({
    planCount: fc.nat(20),
    showTitles: fc.boolean(),
    holiday: fc.constantFrom('', 'Spring Festival', 'Independence Day'),
    hasStamp: fc.boolean(),
  });
  fc.assert(
    fc.property(layouts, contents, (layout, content) => {
      const { holidayLines, shownCount } = fitCell(layout, content);
      const planLines = content.showTitles ? shownCount : Math.min(shownCount, 1);
      const countHeight = shownCount < content.planCount ? CELL.more : 0;
      expect((holidayLines + planLines) * CELL.line + countHeight).toBeLessThanOrEqual(
        layout.bodyHeight,
      );
    }),
    { numRuns: 500 },
  );
});
