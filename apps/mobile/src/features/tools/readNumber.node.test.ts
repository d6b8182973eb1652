import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readNumber, readWholeNumber } from './readNumber';

describe('a number', () => {
  it.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    [',5', 0.5],
    ['3.', 3],
    ['0,125', 0.125],
    ['1.250', 1.25],
    ['1234,567', 1234.567],
    [' 1 000 ', 1000],
    ['1\u202f000,500', 1000.5],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['1,000,000', 1_000_000],
    ['1’000', 1000],
    ['１２．５', 12.5],
    ['12。5', 12.5],
    ['−40', -40],
    ['－ ４０', -40],
    ['+7', 7],
    ['-0', 0],
  ])('typed as "%s" is %d', (typed, value) => {
    expect(readNumber(typed)).toEqual({ value });
  });

  it.each([
    ['1,000', '1000 or 1'],
    ['－１２，２５０', '-12250 or -12.25'],
  ])('typed as "%s" is asked about, not guessed', (typed, readings) => {
    expect(readNumber(typed)).toEqual({
      fault: `The comma can be read two ways. Type ${readings}.`,
    });
  });

  it.each([
    'abc',
    '5kg',
    '1 5',
    '1.2.3',
    '1,00,0',
    '1,000,5',
    '1/2',
    '1e3',
    '0x10',
    '--1',
    '5²',
    '½',
  ])('typed as "%s" is refused', (typed) => {
    expect(readNumber(typed)).toEqual({ fault: 'Type a number, such as 2.5.' });
  });

  it.each(['', ' ', '-', '−.'])('begun as "%s" is neither read nor refused', (typed) => {
    expect(readNumber(typed)).toEqual({});
  });

  it('of a million digits is refused', () => {
    expect(readNumber('9'.repeat(1_000_000)).fault).toMatch(/too many digits/);
  });

  it('is read back from how any of these regions writes it', () => {
    const locales = fc.constantFrom(
      'en-US',
      'de-DE',
      'fr-FR',
      'de-CH',
      'sv-SE',
      'ja-u-nu-fullwide',
    );
    fc.assert(
      fc.property(fc.integer(), locales, (hundredths, locale) => {
        const typed = (hundredths / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(readNumber(typed)).toEqual({ value: hundredths / 100 });
      }),
    );
  });

  it('is finite or absent, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."019.,' -−e") }), (typed) => {
        expect(Number.isFinite(readNumber(typed).value ?? 0)).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('a whole number', () => {
  it.each(['1000', '1,000', '1.000', '1 000', '１０００'])(
    'typed as "%s" is a thousand',
    (typed) => {
      expect(readWholeNumber(typed)).toEqual({ value: 1000 });
    },
  );

  it.each(['1.5', 'ten'])('typed as "%s" is refused', (typed) => {
    expect(readWholeNumber(typed)).toEqual({ fault: 'Type a whole number.' });
  });
});
