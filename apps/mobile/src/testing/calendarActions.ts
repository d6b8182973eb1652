import { anEvent } from '@mistleaf/almanac/testing/records';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { longDate } from '../locales/words/dateWords';
import { fireGesture, openTab } from './actions';
import { launchApp, passTime } from './launchApp';

export async function launchCalendar(options) {
  const phone = await launchApp(options);
  await openTab('Calendar');
  return phone;
}

/** A day's cell in the month, or its heading in the week. */
export function dayCell(day) {
  return screen.getByRole('button', { name: new RegExp(`^${longDate(day)}`) });
}

export function inCell(day) {
  return within(dayCell(day));
}

export async function openDay(day) {
  fireEvent.press(dayCell(day));
  await passTime(0);
}

export async function holdDay(day) {
  fireEvent(dayCell(day), 'longPress');
  await passTime(0);
}

/** A negative distance is a swipe to the left. */
export async function swipeCalendar(translationX, ending = State.END) {
  fireGesture('calendar', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX },
    { state: ending, translationX, velocityX: 0 },
  ]);
  await passTime(500);
}

/** "Plan 1", "Plan 2" and so on, all on one day. */
export function plansOn(day, count) {
  return Array.from({ length: count }, (_, at) =>
    anEvent({ id: `plan-${at}`, title: `Plan ${at + 1}`, start: day }),
  );
}
