import { anEvent } from '@mistleaf/almanac/testing/records';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fakeAlerts } from '../../../../../dev/standIns/fakeAlerts';
import { comeBackAt, fillIn, goToDay, tap } from '../../testing/actions';
import { launchApp, launchOn, passTime } from '../../testing/launchApp';

const events = [anEvent({ start: '2027-01-08T15:00', alert1: { on: true, minutesBefore: 1440 } })];

const banner = () => screen.queryByText(/Alerts won’t ring/);
const dentist = () => screen.queryByRole('button', { name: /Dentist/ });

describe('when permission is refused', () => {
  async function addEventWithAlert() {
    await tap('Add event');
    await fillIn('Title', 'Dentist');
    await tap('Alert 1', 'switch');
    await tap('Save');
  }

  async function refuse() {
    const phone = await launchApp({ services: { alerts: fakeAlerts('denied') } });
    await goToDay(phone, '2027-01-08');
    await addEventWithAlert();
    return phone;
  }

  it('the event is still saved', async () => {
    await refuse();
    expect(dentist()).toBeOnTheScreen();
  });

  it('a banner explains', async () => {
    await refuse();
    expect(banner()).toBeOnTheScreen();
  });

  it('a screen reader says the banner', async () => {
    await refuse();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/Alerts won’t ring/),
    );
  });

  it('the banner leads to the phone’s settings', async () => {
    const phone = await refuse();
    await tap('Allow');
    expect(phone.links.permissionsOpened).toBe(true);
  });

  it('giving it later sets the alert', async () => {
    const phone = await refuse();
    phone.alerts.permission = 'granted';
    await comeBackAt(phone, '2027-01-04T10:05');
    expect(phone.alerts.scheduled).toHaveLength(1);
  });

  it('giving it later clears the banner', async () => {
    const phone = await refuse();
    phone.alerts.permission = 'granted';
    await comeBackAt(phone, '2027-01-04T10:05');
    expect(banner()).toBeNull();
  });

  it('the banner can be put away until the next event is saved', async () => {
    const phone = await refuse();
    await tap('Dismiss');
    await comeBackAt(phone, '2027-01-04T10:05');
    expect(banner()).toBeNull();
    await addEventWithAlert();
    expect(banner()).toBeOnTheScreen();
  });
});

it('offers to try again when the phone fails to set an alert', async () => {
  const alerts = fakeAlerts();
  jest.spyOn(alerts, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule'));
  await launchApp({ events, services: { alerts } });
  await tap('Try again');
  expect(alerts.scheduled).toHaveLength(1);
});

it('opens on the event’s day when a tap on its alert launches the app', async () => {
  const phone = await launchApp({ events });
  screen.unmount();
  phone.alerts.tap(phone.alerts.scheduled[0].id);
  await launchOn(phone);
  expect(dentist()).toBeOnTheScreen();
});

it('opens an alert’s day over an unsaved editor, which keeps its draft', async () => {
  const phone = await launchApp({ events });
  await goToDay(phone, '2027-01-05');
  await tap('Add event');
  await fillIn('Title', 'Lunch');
  act(() => phone.alerts.tap(phone.alerts.scheduled[0].id));
  expect(dentist()).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lunch');
});

describe('coming back in a new time zone', () => {
  async function leaveAndTravel() {
    const phone = await launchApp({ events });
    act(() => phone.foreground.set(false));
    await passTime(0);
    jest.spyOn(phone.clock, 'followTimeZone');
    return phone;
  }

  it('follows the zone', async () => {
    const phone = await leaveAndTravel();
    act(() => phone.foreground.set(true));
    await passTime(0);
    expect(phone.clock.followTimeZone).toHaveBeenCalled();
  });

  it('waits if an alert was tapped, so that a restart cannot lose its day', async () => {
    const phone = await leaveAndTravel();
    act(() => phone.foreground.set(true));
    act(() => phone.alerts.tap(phone.alerts.scheduled[0].id));
    await passTime(0);
    expect(phone.clock.followTimeZone).not.toHaveBeenCalled();
  });
});

it('leaves the waiting alerts alone when the saved data cannot be read', async () => {
  const phone = await launchApp({ events });
  screen.unmount();
  jest.spyOn(phone.storage, 'read').mockRejectedValue(new Error('Disk error'));
  await launchOn(phone);
  expect(phone.alerts.scheduled).toHaveLength(1);
});
