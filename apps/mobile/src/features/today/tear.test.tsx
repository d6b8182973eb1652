import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { comeBackAt, pullCorner } from '../../testing/actions';
import { launchApp, passTime, restartApp } from '../../testing/launchApp';

const corner = () => screen.queryByRole('button', { name: 'Tear off' });

describe('pulling the corner', () => {
  it('tears the page past 40% of its width', async () => {
    await launchApp();
    await pullCorner(0.41);
    expect(corner()).toBeNull();
  });

  it('lets the page spring back short of 40%', async () => {
    await launchApp();
    await pullCorner(0.39);
    expect(corner()).toBeOnTheScreen();
  });

  it('keeps the page when the system takes the touch', async () => {
    await launchApp();
    await pullCorner(0.6, State.CANCELLED);
    expect(corner()).toBeOnTheScreen();
  });

  it('ticks at 40%, and thuds at the rip', async () => {
    const phone = await launchApp();
    await pullCorner(0.5);
    expect(phone.haptics.felt).toEqual(['tick', 'thud']);
  });

  it('rips with the sound of paper', async () => {
    const phone = await launchApp();
    await pullCorner(0.5);
    expect(phone.speaker.tears).toBe(1);
  });
});

it('lets a screen reader tear the page', async () => {
  await launchApp();
  fireEvent(corner(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await passTime(1000);
  expect(corner()).toBeNull();
});

describe('a torn page', () => {
  it('stays torn after a restart', async () => {
    const phone = await launchApp();
    await pullCorner(0.5);
    await restartApp(phone);
    expect(screen.getByRole('button', { name: 'Tips' })).toBeOnTheScreen();
  });

  it('gives way to a new sheet at midnight', async () => {
    await launchApp({ now: '2027-01-04T23:59:55' });
    await pullCorner(0.5);
    await passTime(5000);
    expect(corner()).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Tuesday, January 5, 2027' })).toBeOnTheScreen();
  });

  it('gives way to today’s sheet, with no backlog, after days away', async () => {
    const phone = await launchApp();
    await pullCorner(0.5);
    await comeBackAt(phone, '2027-01-09T08:00');
    expect(corner()).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Saturday, January 9, 2027' })).toBeOnTheScreen();
  });

  it('stays torn after a flight back to the day before', async () => {
    const phone = await launchApp({ now: '2027-07-10T09:00' });
    await pullCorner(0.5);
    await comeBackAt(phone, '2027-07-09T22:00');
    await comeBackAt(phone, '2027-07-10T07:00');
    expect(corner()).toBeNull();
  });
});
