import { screen } from '@testing-library/react-native';

import { tap } from '../../testing/actions';
import { launchCalendar } from '../../testing/calendarActions';

async function launchFinder(region = 'KR') {
  await launchCalendar({ settings: { region } });
  await tap('Find long weekends');
}

const runs = () => screen.getAllByText(/^\w+ \d+ – /).map(({ children }) => children[0]);

it('lists this year’s runs of three or more days off', async () => {
  await launchFinder();
  expect(runs()).toEqual(['Jan 1 – Jan 3', 'Feb 6 – Feb 9', 'Feb 27 – Mar 1', 'Sep 14 – Sep 16']);
});

it('names the bridge day that makes a run longer', async () => {
  await launchFinder();
  await tap('Bridge day', 'switch');
  expect(screen.getByRole('button', { name: 'Sep 11 – Sep 16' })).toHaveTextContent(
    /Take Mon, Sep 13 off/,
  );
});

it('opens the day to book off', async () => {
  await launchFinder();
  await tap('Bridge day', 'switch');
  await tap('Sep 14 – Sep 19');
  expect(screen.getByRole('heading', { name: 'Friday, September 17, 2027' })).toBeOnTheScreen();
});

it('lists plain weekends for a year with no holidays, and says why', async () => {
  await launchFinder();
  await tap('Increase Year');
  expect(runs()[0]).toBe('Jan 1 – Jan 2');
  expect(screen.getByRole('alert')).toHaveTextContent(/No holidays are known for 2028/);
});

it('leads to Settings when no region is chosen', async () => {
  await launchFinder('none');
  await tap('Settings');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
