import { expect, it } from 'vitest';

import { yearCycleOf } from './yearCycle';

it.each([
  [1899, '己亥'],
  [1984, '甲子'],
  [2026, '丙午'],
  [2027, '丁未'],
])('names %i the year %s', (year, name) => {
  const { stem, branch } = yearCycleOf(year);
  expect('甲乙丙丁戊己庚辛壬癸'[stem] + '子丑寅卯辰巳午未申酉戌亥'[branch]).toBe(name);
});
