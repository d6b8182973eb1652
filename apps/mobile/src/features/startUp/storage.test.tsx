import { aTodo } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';

import { tap } from '../../testing/actions';
import { aPhone, launchApp, launchOn, restartApp } from '../../testing/launchApp';

const todos = [aTodo({ title: 'Buy tea' })];

async function tickOnFullDisk() {
  const phone = await launchApp({ todos });
  phone.storage.writesLeft = 0;
  await tap('Buy tea', 'checkbox');
  return phone;
}

it('shows a failed save', async () => {
  await tickOnFullDisk();
  expect(screen.getByRole('alert')).toHaveTextContent(/not saved/);
});

it('saves the change when the user tries again', async () => {
  const phone = await tickOnFullDisk();
  phone.storage.writesLeft = Infinity;
  await tap('Try again');
  await restartApp(phone);
  expect(screen.getByRole('checkbox', { name: 'Buy tea' })).toBeChecked();
});

it('opens the whole calendar once a failed read is tried again', async () => {
  const phone = await aPhone({ todos });
  phone.storage.failReads = true;
  await launchOn(phone);
  phone.storage.failReads = false;
  await tap('Try again');
  expect(screen.getByRole('checkbox', { name: 'Buy tea' })).toBeOnTheScreen();
});

it('reports a damaged record', async () => {
  const phone = await aPhone({ todos });
  const key = (await phone.storage.keys()).find((each) => each.includes('/todos/'));
  await phone.storage.write([[key, '{"id":']]);
  await launchOn(phone);
  expect(screen.getByRole('alert')).toHaveTextContent(/1 saved item could not be read/);
});
