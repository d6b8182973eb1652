import { act, screen } from '@testing-library/react-native';

import { tap } from '../../testing/actions';
import { launchApp, passTime } from '../../testing/launchApp';

const minute = () => screen.queryByRole('progressbar', { name: 'A calm minute' });

async function startCalm(sound = 'River') {
  const phone = await launchApp();
  await tap('Calm');
  await tap(sound, 'radio');
  await tap('Start');
  return phone;
}

it('plays the chosen sound', async () => {
  const phone = await startCalm('Music');
  expect(phone.speaker.playing).toBe('music');
});

it('lets the screen sleep until the pan starts', async () => {
  const phone = await launchApp();
  await tap('Calm');
  expect(phone.wakeLock.held).toBe(false);
});

it('stops the sound when it is left early', async () => {
  const phone = await startCalm();
  await tap('Back to Today');
  expect(phone.speaker.playing).toBeNull();
});

it('lets the screen sleep when it is left early', async () => {
  const phone = await startCalm();
  await tap('Back to Today');
  expect(phone.wakeLock.held).toBe(false);
});

it('falls silent while the app is away', async () => {
  const phone = await startCalm();
  act(() => phone.foreground.set(false));
  expect(phone.speaker.playing).toBeNull();
});

it('does not count the time that the app was away', async () => {
  const phone = await startCalm();
  act(() => phone.foreground.set(false));
  await passTime(61_000);
  act(() => phone.foreground.set(true));
  await passTime(1000);
  expect(minute()).toBeOnTheScreen();
});

it('keeps its painting past midnight', async () => {
  await launchApp({ now: '2027-03-01T23:59:59' });
  await tap('Calm');
  await passTime(2000);
  expect(screen.getByRole('img', { name: /High Mountains/ })).toBeOnTheScreen();
});
