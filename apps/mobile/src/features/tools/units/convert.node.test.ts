import fc from 'fast-check';
import { expect, it } from 'vitest';

import { amountLabel, convert, isBelowAbsoluteZero } from './convert';
import { UNITS } from './units';

const unit = (name) =>
  Object.values(UNITS)
    .flat()
    .find((each) => each.name === name);

const anyPair = fc
  .constantFrom(...Object.values(UNITS))
  .chain((units) => fc.tuple(fc.constantFrom(...units), fc.constantFrom(...units)));

it.each([
  [1, 'inch', '2.54', 'centimetre'],
  [1, 'mile', '1.609344', 'kilometre'],
  [10, 'ri', '3.927273', 'kilometre'],
  [1, 'stone', '6.350293', 'kilogram'],
  [1, 'tael', '37.79936', 'gram'],
  [1, 'geun', '160', 'don'],
  [84, 'squareMetre', '25.41', 'pyeong'],
  [1, 'acre', '43\u00a0560', 'squareFoot'],
  [1, 'hectare', '15', 'mu'],
  [1, 'usCup', '236.5882', 'millilitre'],
  [1, 'doe', '1.803907', 'litre'],
  [-40, 'celsius', '−40', 'fahrenheit'],
  [32, 'fahrenheit', '0', 'celsius'],
  [98.6, 'fahrenheit', '37', 'celsius'],
  [-459.67, 'fahrenheit', '0', 'kelvin'],
])('makes %d %s into %s %s', (amount, from, label, to) => {
  expect(amountLabel(convert(amount, unit(from), unit(to)))).toBe(label);
});

it('comes back to the same amount', () => {
  fc.assert(
    fc.property(anyPair, fc.nat(100_000), ([from, to], amount) => {
      expect(convert(convert(amount, from, to), to, from)).toBeCloseTo(amount, 6);
    }),
  );
});

it('writes the largest and smallest amounts that can be typed with no exponent', () => {
  fc.assert(
    fc.property(anyPair, fc.constantFrom(1e-12, 999_999_999_999), ([from, to], amount) => {
      expect(amountLabel(convert(amount, from, to))).toMatch(/^−?[\d\u00a0]+(\.\d+)?$/);
    }),
    { numRuns: 1000 },
  );
});

it('knows absolute zero on a temperature scale only', () => {
  const scales = ['celsius', 'fahrenheit', 'metre'];
  expect(scales.map((name) => isBelowAbsoluteZero(-300, unit(name)))).toEqual([true, false, false]);
});
