import { expect, it } from 'vitest';

import { withTermStart } from './withTermStart';

const march = { termStart: '2027-03-01', termEnd: '2027-03-28' };

it('keeps its end when it starts a little later', () => {
  expect(withTermStart('2027-03-08', march).termEnd).toBe('2027-03-28');
});

it('keeps its length when it starts after its old end', () => {
  expect(withTermStart('2027-09-06', march).termEnd).toBe('2027-10-03');
});
