import { screen } from '@testing-library/react-native';

import { comeBackAt, openTab, pullCorner, tap } from '../../testing/actions';
import { launchApp } from '../../testing/launchApp';

const MARCH_FIRST = { now: '2027-03-01T21:00' };
const TITLE = 'High Mountains, Long Waters';

async function openAlbum() {
  await openTab('Tools');
  await tap(/Landscape album/);
}

it('holds nothing while the page is untorn', async () => {
  await launchApp(MARCH_FIRST);
  await openAlbum();
  expect(screen.getByText('0 of 60 seen')).toBeOnTheScreen();
});

it('gains a painting that is opened in Calm', async () => {
  await launchApp(MARCH_FIRST);
  await tap('Calm');
  await tap('Back to Today');
  await openAlbum();
  expect(screen.getByRole('button', { name: TITLE })).toBeOnTheScreen();
});

it('keeps the date and look in which a painting was first torn to', async () => {
  const phone = await launchApp(MARCH_FIRST);
  await pullCorner(0.5);
  await comeBackAt(phone, '2027-10-27T09:00');
  await pullCorner(0.5);
  await openAlbum();
  await tap(TITLE);
  expect(screen.getByText('First seen Mon, Mar 1, 2027')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: `${TITLE}: spring, clear, night` })).toBeOnTheScreen();
});

it('shows a painting in any season, weather and light', async () => {
  await launchApp(MARCH_FIRST);
  await pullCorner(0.5);
  await openAlbum();
  await tap(TITLE);
  await tap('Change the look');
  for (const choice of ['Winter', 'Snow', 'Dawn']) await tap(choice, 'radio');
  expect(screen.getByRole('img', { name: `${TITLE}: winter, snow, dawn` })).toBeOnTheScreen();
});
