import { act, render, screen } from '@testing-library/react-native';

import { seedStorage } from '../../../../dev/seedStorage';
import { standIns } from '../../../../dev/standIns/standIns';
import { App } from '../App';
import { createStores } from '../state/stores';
import { connectWidgets } from '../widgets/connectWidgets';

export const SEOUL = { lat: 37.57, lon: 126.98, label: 'Seoul' };

/** A phone made of stand-ins, with the clock at `now` (a Monday) and any records already saved. */
export async function aPhone({
  now = '2027-01-04T10:00',
  settings = {},
  services = {},
  ...tables
} = {}) {
  jest.setSystemTime(new Date(now));
  const phone = { ...standIns(), ...services };
  await seedStorage(phone, { tables, settings });
  return phone;
}

/** Starts the whole app on a phone. */
export async function launchOn(phone) {
  const stores = createStores(phone);
  connectWidgets(stores);
  render(<App stores={stores} />);
  await passTime(0);
  return phone;
}

/** Starts the whole app on a new phone, and returns the phone. */
export async function launchApp(options) {
  return launchOn(await aPhone(options));
}

/** Closes the app and starts it again, with only what it saved. */
export async function restartApp(phone) {
  await passTime(0);
  screen.unmount();
  await launchOn(phone);
}

export async function passTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
