import fc from 'fast-check';
import { expect, it } from 'vitest';

import { randomStream } from './random';
import { shuffled } from './shuffled';

const shuffle = (letters, seed) => shuffled([...letters], randomStream(seed)).join('');

it('keeps every item', () => {
  fc.assert(
    fc.property(fc.string(), (seed) => {
      expect([...shuffle('aabcdefg', seed)].sort().join('')).toBe('aabcdefg');
    }),
  );
});

it('gives the same order for the same seed', () => {
  expect(shuffle('abcdefgh', 'mist')).toBe(shuffle('abcdefgh', 'mist'));
});

it.each(['abc', 'acb', 'bac', 'bca', 'cab', 'cba'])('gives %s about one time in six', (order) => {
  const orders = Array.from({ length: 6000 }, (_, seed) => shuffle('abc', `${seed}`));
  const count = orders.filter((each) => each === order).length;
  expect(Math.abs(count - 1000)).toBeLessThan(100);
});
