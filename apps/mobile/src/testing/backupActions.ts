import { act } from '@testing-library/react-native';

import { fillIn, openTab, tap } from './actions';
import { passTime } from './launchApp';

async function finishCipher(phone) {
  await act(() => phone.cipher.finished());
  await passTime(0);
}

/** From any tab, makes a backup. Returns the file that reached the share sheet, if one did. */
export async function backUp(phone, password, again = password) {
  await openTab('Settings');
  await tap(/^Back up/);
  await fillIn('Password', password);
  await fillIn('Password again', again);
  await tap('Create backup');
  await finishCipher(phone);
  return phone.files.shared.at(-1);
}

/** From any tab, opens Restore and picks the file. */
export async function chooseBackup(phone, file) {
  phone.files.toPick = file;
  await openTab('Settings');
  await tap(/^Restore/);
  await tap('Choose a backup file');
}

export async function unlockBackup(phone, password) {
  await fillIn('Password', password);
  await tap('Open backup');
  await finishCipher(phone);
}

export async function confirmRestore() {
  await tap('Restore this backup');
  await tap('Replace everything');
}
