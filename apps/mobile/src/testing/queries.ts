import { screen } from '@testing-library/react-native';

import { readSaved } from '../state/saving/readSaved';

/** Null if there is none. */
export function button(name) {
  return screen.queryByRole('button', { name });
}

/** A table's rows, as the next launch would read them. */
export async function savedRows(phone, table) {
  return (await readSaved(phone.storage)).tables[table];
}
