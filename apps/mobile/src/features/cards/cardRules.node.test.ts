import { describe, expect, it } from 'vitest';

import { greetedYear, paintingsOnOffer } from './cardRules';
import { greetingFault, greetingSize, isLatin, tidyGreeting } from './greeting';

describe('the year on a card', () => {
  it.each([
    ['in December', '2026-12-20', 2027],
    ['on the eve of the lunar New Year', '2027-02-05', 2027],
    ['on the last day of the first month', '2027-03-07', 2027],
    ['from the second month on', '2027-03-08', 2028],
  ])('%s (%s) is %i', (_, today, year) => {
    expect(greetedYear(today, 'chinese')).toBe(year);
  });
});

describe('the paintings on offer', () => {
  it('are six on the first day', () => {
    expect(paintingsOnOffer([])).toHaveLength(6);
  });

  it('gain the album’s, latest first and each once', () => {
    const sightings = [
      { paintingId: 2, date: '2027-01-01' },
      { paintingId: 3, date: '2027-01-02' },
      { paintingId: 10, date: '2027-01-09' },
    ];
    expect(paintingsOnOffer(sightings)).toEqual([...paintingsOnOffer([]), 3, 2]);
  });
});

describe('a greeting', () => {
  it('loses its blank lines and stray spaces', () => {
    expect(tidyGreeting(' Dear Ana, \r\n\r\nbe well\n')).toBe('Dear Ana,\nbe well');
  });

  it.each([
    ['Write a greeting.', ' \n '],
    ['Use 200 characters or fewer.', 'a'.repeat(201)],
    ['Use 6 lines or fewer.', 'a\n'.repeat(7)],
  ])('can be refused with "%s"', (message, typed) => {
    expect(greetingFault(typed)).toBe(message);
  });

  it('is set smaller in Hangul than in as many Latin letters', () => {
    expect(greetingSize('새해 복 많이 받으세요')).toBeLessThan(greetingSize('Best wishes!'));
  });

  it.each([
    ['Bonne année, Chloé’s 🎉', true],
    ['新年快樂', false],
    ['Chúc mừng năm mới', false],
  ])('"%s" suits the bundled serif: %s', (greeting, suits) => {
    expect(isLatin(greeting)).toBe(suits);
  });
});
