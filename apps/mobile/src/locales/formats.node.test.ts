import { describe, expect, it } from 'vitest';

import { formatsFor } from './formats';

const american = formatsFor({ clock: 12, weekStart: 0, temperatureUnit: 'fahrenheit' });
const european = formatsFor({ clock: 24, weekStart: 1, temperatureUnit: 'celsius' });

describe('times and temperatures', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['15:30', '3:30 PM'],
  ])('writes %s on the 12-hour clock as %s', (time, text) => {
    expect(american.time(time)).toBe(text);
  });

  it('converts to Fahrenheit', () => {
    expect(american.temperature(20)).toBe('68°');
  });

  it('never writes minus zero', () => {
    expect(european.temperature(-0.3)).toBe('0°');
  });
});
