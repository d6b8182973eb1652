import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { linkTo } from '../../routes/links';
import { comeBackAt, followLink, openTab, tap } from '../../testing/actions';
import {
  dayCell,
  holdDay,
  inCell,
  launchCalendar,
  openDay,
  swipeCalendar,
} from '../../testing/calendarActions';
import { passTime, restartApp } from '../../testing/launchApp';
import { button } from '../../testing/queries';

describe('moving about', () => {
  it('steps back over New Year', async () => {
    await launchCalendar();
    await tap('Previous month');
    expect(button('December 2026')).toBeOnTheScreen();
  });

  it.each([
    ['goes on at a swipe to the left', -120, 'February 2027'],
    ['goes back at a swipe to the right', 120, 'December 2026'],
    ['stays at a slip of the finger', -30, 'January 2027'],
  ])('%s', async (_, distance, month) => {
    await launchCalendar();
    await swipeCalendar(distance);
    expect(button(month)).toBeOnTheScreen();
  });

  it('stays when the system takes the swipe', async () => {
    await launchCalendar();
    await swipeCalendar(-120, State.CANCELLED);
    expect(button('January 2027')).toBeOnTheScreen();
  });

  it('jumps to a far month', async () => {
    await launchCalendar();
    await tap('January 2027');
    await tap('2033', 'radio');
    await tap('December', 'radio');
    expect(button('December 2033')).toBeOnTheScreen();
  });

  it('jumps back to today', async () => {
    await launchCalendar();
    await tap('Next month');
    await tap('Go to today');
    expect(dayCell('2027-01-04')).toHaveAccessibleName(/Today/);
  });

  it('follows midnight into a new month', async () => {
    await launchCalendar({ now: '2027-01-31T23:59:58' });
    await passTime(3000);
    expect(button('February 2027')).toBeOnTheScreen();
  });

  it('stays on another month at midnight', async () => {
    await launchCalendar({ now: '2027-01-31T23:59:58' });
    await tap('Previous month');
    await passTime(3000);
    expect(button('December 2026')).toBeOnTheScreen();
  });

  it('shows this week each time that a link asks for it', async () => {
    const phone = await launchCalendar();
    await followLink(phone, linkTo.week);
    await tap('Year', 'radio');
    await tap('Next year');
    await followLink(phone, linkTo.week);
    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
    expect(dayCell('2027-01-04')).toBeOnTheScreen();
  });

  it('keeps its place while another tab is open', async () => {
    const phone = await launchCalendar();
    await followLink(phone, linkTo.month);
    await tap('Next month');
    await openTab('Today');
    await openTab('Calendar');
    expect(button('February 2027')).toBeOnTheScreen();
  });
});

it('has the banner at its foot', async () => {
  await launchCalendar();
  expect(screen.getByLabelText('Advertisement')).toBeOnTheScreen();
});

describe('the long-press sheet', () => {
  it.each([
    ['Add event', 'New event'],
    ['Add to-do', 'New to-do'],
  ])('leads from %s to its editor, on that day', async (action, editor) => {
    await launchCalendar();
    await holdDay('2027-01-12');
    await tap(action);
    expect(screen.getByRole('heading', { name: editor })).toBeOnTheScreen();
    expect(screen.getAllByText(/Jan 12/)).not.toHaveLength(0);
  });

  it('closes at Android’s Back', async () => {
    await launchCalendar();
    await holdDay('2027-01-12');
    fireEvent(button('Add event'), 'requestClose');
    expect(button('Add event')).toBeNull();
  });

  it('opens for a screen reader', async () => {
    await launchCalendar();
    fireEvent(dayCell('2027-01-12'), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });
    await passTime(0);
    expect(button('Add event')).toBeOnTheScreen();
  });
});

describe('the phone’s own calendar', () => {
  const standUp = {
    id: '7',
    title: 'Stand-up',
    allDay: false,
    start: '2027-01-12T09:00',
    end: '2027-01-12T09:15',
  };

  /** Changes the phone's calendar while the app is away. */
  async function comeBackTo(change, settings = { overlayOn: true }) {
    const phone = await launchCalendar({ settings });
    Object.assign(phone.phoneCalendar, change);
    await comeBackAt(phone, '2027-01-04T11:00');
    return phone;
  }

  it('is read again when the app comes back', async () => {
    await comeBackTo({ saved: [standUp] });
    expect(inCell('2027-01-12').getByText('Stand-up')).toBeOnTheScreen();
  });

  it('is not shown while the overlay is off', async () => {
    await comeBackTo({ saved: [standUp] }, { overlayOn: false });
    expect(screen.queryByText('Stand-up')).toBeNull();
  });

  it('is read-only in the day list', async () => {
    await comeBackTo({ saved: [standUp] });
    await openDay('2027-01-12');
    expect(screen.getByText('9:00 – 9:15 · Phone calendar')).toBeOnTheScreen();
    expect(button(/Stand-up/)).toBeNull();
  });

  it('explains a withdrawn permission', async () => {
    await comeBackTo({ permission: 'denied' });
    expect(screen.getByRole('alert')).toHaveTextContent(/may not read it/);
  });

  it('does not ask again for a withdrawn permission', async () => {
    const phone = await comeBackTo({ permission: 'denied' });
    expect(phone.phoneCalendar.asked).toBe(false);
  });

  it('stays off once permission has been withdrawn', async () => {
    const phone = await comeBackTo({ saved: [standUp], permission: 'denied' });
    phone.phoneCalendar.permission = 'granted';
    await restartApp(phone);
    await openTab('Calendar');
    expect(screen.queryByText('Stand-up')).toBeNull();
  });

  it('lets the explanation be put away', async () => {
    await comeBackTo({ permission: 'denied' });
    await tap('OK');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says when it cannot be read, until it can', async () => {
    const phone = await comeBackTo({ broken: true });
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
    phone.phoneCalendar.broken = false;
    await comeBackAt(phone, '2027-01-04T12:00');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
