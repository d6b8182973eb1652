import { TERM_LONGITUDES } from '@mistleaf/almanac/solarTerms/solarTerms';
import { screen } from '@testing-library/react-native';

import { en } from '../../locales/en';
import { tap } from '../../testing/actions';
import { launchApp } from '../../testing/launchApp';

async function openTips(location = null) {
  await launchApp({ now: '2027-01-07T08:00', settings: { location } });
  await tap(/Minor Cold/);
}

it('opens on the current term', async () => {
  await openTips();
  expect(screen.getByRole('heading', { name: 'Minor Cold' })).toBeOnTheScreen();
});

it('lists each term with this year’s local dates', async () => {
  await openTips();
  expect(screen.getByRole('button', { name: /Start of Spring/ })).toHaveTextContent(
    /Feb 4 – Feb 18/,
  );
});

it('shows the tips of a term from the list', async () => {
  await openTips();
  await tap(/Summer Solstice/);
  expect(screen.getByText(/solstice noodles/)).toBeOnTheScreen();
});

it('links to the term half a year away, south of the equator', async () => {
  await openTips({ lat: -33.87, lon: 151.21, label: 'Sydney' });
  await tap(/Tips for your season/);
  expect(screen.getByRole('heading', { name: 'Minor Heat' })).toBeOnTheScreen();
});

it('has at least two food tips and two home tips for every term', () => {
  const tips = TERM_LONGITUDES.map((longitude) => en.termTips.byLongitude[longitude]);
  expect(tips.filter(({ food, home }) => food.length < 2 || home.length < 2)).toEqual([]);
});
