import { act, fireEvent, screen } from '@testing-library/react-native';

import { linkTo } from '../routes/links';
import { readSaved } from '../state/saving/readSaved';
import { tap } from './actions';
import { passTime } from './launchApp';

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

export async function chooseHour(label, hour) {
  await choose(label, `Hour ${hour}`);
  await tap('Done');
}

/** Two taps, the second before the screen has answered the first. */
export async function doubleTap(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await passTime(0);
}

/** A table's rows, as the next launch would read them. */
export async function savedRows(phone, table) {
  return (await readSaved(phone.storage)).tables[table];
}
