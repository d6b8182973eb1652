import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { linkTo } from '../routes/links';
import { passTime } from './launchApp';

/** Taps the control with this name, and lets what it started finish. */
export async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime(0);
}

export async function openTab(name) {
  await tap(name, 'tab');
}

/** Replaces the text of the field with this label. */
export async function fillIn(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await passTime(0);
}

/** Leaves the app, and comes back when the clock shows `now`. */
export async function comeBackAt(phone, now) {
  act(() => phone.foreground.set(false));
  jest.setSystemTime(new Date(now));
  act(() => phone.foreground.set(true));
  await passTime(0);
}

export function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Pulls the page's corner up and left by a share of the page's width, and lets the sheet settle. */
export async function pullCorner(share, ending = State.END) {
  const each = (-share * Dimensions.get('window').width) / Math.SQRT2;
  const pulled = { translationX: each, translationY: each };
  fireGesture('page-corner', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { state: State.ACTIVE, ...pulled },
    { state: ending, ...pulled },
  ]);
  await passTime(1000);
}

export async function followLink(phone, link) {
  act(() => phone.links.open(link));
  await passTime(0);
}

export async function goToDay(phone, day) {
  await followLink(phone, linkTo.day(day));
}

/** Opens the row whose name starts with `label`, and picks an option or a day in its dialog. */
export async function choose(label, option) {
  await tap(new RegExp(`^${label}( |$)`));
  await tap(option, 'radio');
}

/** Two taps, the second before the screen has answered the first. */
export async function doubleTap(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await passTime(0);
}

export async function chooseHour(label, hour) {
  await choose(label, `Hour ${hour}`);
  await tap('Done');
}
