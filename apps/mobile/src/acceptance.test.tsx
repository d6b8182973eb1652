// The twelve things that a release must do, each through the real screens.
import { anEvent, aSlot, aTimetable, aTodo } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';

import { readSaved } from './state/saving/readSaved';
import { choose, fillIn, goToDay, openTab, tap } from './testing/actions';
import { backUp, chooseBackup, confirmRestore, unlockBackup } from './testing/backupActions';
import {
  dayCell,
  holdDay,
  inCell,
  launchCalendar,
  openDay,
  plansOn,
} from './testing/calendarActions';
import { launchApp, launchOn, passTime, restartApp, SEOUL } from './testing/launchApp';
import { placeWidget } from './widgets/testing/closedApp';

const MONDAY = '2027-01-04';

async function quickAdd(text) {
  await tap('Quick add');
  await fillIn('What and when', text);
  await tap('Save');
}

async function startEvent(day, title) {
  const phone = await launchCalendar();
  await goToDay(phone, day);
  await tap('Add event');
  await fillIn('Title', title);
  return phone;
}

async function showMonth(year, month) {
  await tap('January 2027');
  await tap(year, 'radio');
  await tap(month, 'radio');
}

async function addMondayClass(week, subject) {
  await tap(week, 'radio');
  await tap('Monday, Period 1, Free');
  await fillIn('Subject', subject);
  await tap('Save');
}

const daysShowing = (title, days) => days.filter((day) => inCell(day).queryByText(title));

test('1. quick add by weekday', async () => {
  await launchApp({ now: `${MONDAY}T10:00` });
  await quickAdd('Fri 3pm dentist');
  await tap('Back');
  await openTab('Calendar');
  await openDay('2027-01-08');
  expect(screen.getByRole('button', { name: /dentist/ })).toHaveTextContent(/15:00 – 16:00/);
});

test('2. quick add by range', async () => {
  await launchApp();
  await quickAdd('trip dec 20-22');
  expect(screen.getByRole('button', { name: /trip/ })).toHaveTextContent(/All day/);
  await tap('Back');
  await openTab('Calendar');
  await showMonth('2027', 'December');
  const around = [19, 20, 21, 22, 23].map((day) => `2027-12-${day}`);
  expect(daysShowing('trip', around)).toEqual(['2027-12-20', '2027-12-21', '2027-12-22']);
});

test('3. last-day repeat', async () => {
  await startEvent('2027-01-31', 'Rent');
  await choose('Repeat', 'Last day of the month');
  await tap('Save');
  await tap('Back');
  await tap('Next month');
  expect(inCell('2027-02-28').getByText('Rent')).toBeOnTheScreen();
});

test('4. lunar birthday', async () => {
  await startEvent('2027-09-15', 'Grandmother');
  await choose('Kind', 'Birthday');
  await tap('Lunar', 'radio');
  await tap('Save');
  await tap('Back');
  await showMonth('2028', 'October');
  expect(dayCell('2028-10-03')).toHaveTextContent(/8\/15.*Grandmother/);
});

test('5. alert switches', async () => {
  const phone = await startEvent('2027-01-08', 'Dentist');
  await tap('Alert 1', 'switch');
  expect(screen.getByRole('switch', { name: 'Alert 2' })).not.toBeChecked();
  await tap('Save');
  expect(phone.alerts.scheduled).toHaveLength(1);
});

test('6. widget check-off', async () => {
  const todos = [aTodo({ title: 'Post the letter', due: MONDAY })];
  const { phone, widget } = await placeWidget('PlansWidget', { todos });
  await widget.tap('Post the letter');
  await launchOn(phone);
  await openTab('Calendar');
  await openDay(MONDAY);
  expect(screen.getByRole('checkbox', { name: 'Post the letter' })).toBeChecked();
});

test('7. A/B timetable', async () => {
  await launchApp({ now: `${MONDAY}T10:00` });
  await openTab('Timetables');
  await tap('Create a timetable');
  await fillIn('Name', 'School');
  await tap(/Two-week timetable/, 'switch');
  await tap('Save');
  await addMondayClass(/Week A/, 'Algebra');
  await addMondayClass(/Week B/, 'Biology');
  await tap('Back');
  await openTab('Calendar');
  await tap('Week', 'radio');
  await tap('Next week');
  expect(screen.getByText(/Biology/)).toBeOnTheScreen();
  expect(screen.queryByText(/Algebra/)).toBeNull();
});

test('8. events toggle', async () => {
  await launchCalendar({ events: plansOn('2027-01-12', 2) });
  expect(inCell('2027-01-12').getAllByText(/Plan/)).toHaveLength(2);
  await tap('Events', 'switch');
  expect(inCell('2027-01-12').queryByText(/Plan/)).toBeNull();
  expect(inCell('2027-01-12').getAllByTestId('plan-dot')).toHaveLength(2);
});

test('9. offline weather', async () => {
  const phone = await launchApp({ now: `${MONDAY}T07:02`, settings: { location: SEOUL } });
  phone.weather.today = 'offline';
  jest.setSystemTime(new Date(`${MONDAY}T15:00`));
  await restartApp(phone);
  expect(phone.weather.calls).toHaveLength(2);
  expect(screen.getByRole('button', { name: /Seoul, Clear, .*°, Updated 7:02/ })).toBeOnTheScreen();
});

test('10. backup and restore', async () => {
  const oldPhone = await launchApp({
    settings: { theme: 3 },
    events: [anEvent()],
    todos: [aTodo()],
    stamps: [{ date: MONDAY, stampId: 5 }],
    timetables: [aTimetable()],
    slots: [aSlot()],
  });
  const file = await backUp(oldPhone, 'abc123');
  screen.unmount();

  const newPhone = await launchApp();
  await chooseBackup(newPhone, file);
  await unlockBackup(newPhone, 'wrong1');
  expect(screen.getByText('Wrong password or damaged file')).toBeOnTheScreen();

  await unlockBackup(newPhone, 'abc123');
  await confirmRestore();
  const [before, after] = await Promise.all([oldPhone.storage, newPhone.storage].map(readSaved));
  expect(after.tables).toEqual(before.tables);
});

test('11. stamp', async () => {
  const phone = await launchCalendar();
  await holdDay('2027-01-12');
  await tap('Stamp');
  await tap('Tea', 'radio');
  expect(dayCell('2027-01-12')).toHaveAccessibleName(/Tea stamp/);
  await restartApp(phone);
  await openTab('Calendar');
  expect(dayCell('2027-01-12')).toHaveAccessibleName(/Tea stamp/);
});

test('12. calm mode', async () => {
  const phone = await launchCalendar();
  expect(screen.getByLabelText('Advertisement')).toBeOnTheScreen();
  await openTab('Today');
  await tap('Calm');
  await tap('Start');

  await passTime(59_900);
  expect(screen.getByRole('progressbar', { name: 'A calm minute' })).toBeOnTheScreen();
  expect(phone.wakeLock.held).toBe(true);
  expect(screen.queryByLabelText('Advertisement')).toBeNull();

  await passTime(100);
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(phone.wakeLock.held).toBe(false);
});
