import { expect, it } from 'vitest';

import { instantOf } from '../days/wallClock';
import { inZone } from '../testing/inZone';
import { lookAt } from './lookAt';

it('shows a summer day at noon in Sydney in January', () => {
  const look = lookAt(new Date('2027-01-07T12:00+11:00'), { lat: -33.87, lon: 151.21 }, 'rain');
  expect(look).toMatchObject({ season: 'summer', condition: 'rain', light: 'day' });
});

it('turns to spring at midnight, though the term starts later that morning', () => {
  inZone('Asia/Seoul', () => {
    expect(lookAt(instantOf('2027-02-03T23:59'), null, 'clear').season).toBe('winter');
    expect(lookAt(instantOf('2027-02-04T00:00'), null, 'clear').season).toBe('spring');
  });
});
