import { anEvent, aTodo } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';

import { EMPTY_TABLES } from '../../state/tables';
import { openTab, tap } from '../../testing/actions';
import { backUp, chooseBackup, confirmRestore, unlockBackup } from '../../testing/backupActions';
import { launchApp, passTime, restartApp } from '../../testing/launchApp';
import { pack } from './file/contents';
import { lockUp } from './file/envelope';
import { aDevice } from './testing/aDevice';

const alert1 = { on: true, minutesBefore: 10 };
const dentist = anEvent({ id: 'dentist', title: 'Dentist', start: '2027-01-04T15:00', alert1 });
const tennis = anEvent({ id: 'tennis', title: 'Tennis', start: '2027-01-04T18:00', alert1 });
const never = () => new Promise(() => {});
const named = (bytes) => ({ name: 'old-phone.mistleaf', bytes });

let oldPhone;
let file;

beforeAll(async () => {
  oldPhone = await aDevice({ events: [tennis, anEvent()], photos: { card: [1, 2, 3] } });
  file = await oldPhone.backUp('abc123');
});

/** A phone with plans of its own, on which the old phone's backup has just been opened. */
async function reviewing() {
  const phone = await launchApp({ events: [dentist], todos: [aTodo()] });
  await chooseBackup(phone, named(file));
  await unlockBackup(phone, 'abc123');
  return phone;
}

describe('backing up', () => {
  it('shares a dated file that the password opens', async () => {
    const { name, bytes } = await backUp(await launchApp({ events: [dentist] }), ' spaced ');
    expect(name).toBe('Mistleaf-2027-01-04.mistleaf');
    expect((await oldPhone.open(bytes, ' spaced ')).tables.events).toEqual([dentist]);
  });

  it.each([
    ['abc12', 'abc12', 'Use at least 6 characters.'],
    ['🌙🌙🌙', '🌙🌙🌙', 'Use at least 6 characters.'],
    ['abc123', 'abc124', 'The two passwords differ.'],
  ])('refuses the passwords %s and %s', async (password, again, message) => {
    expect(await backUp(await launchApp(), password, again)).toBeUndefined();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('takes composed and decomposed Hangul for the same password', async () => {
    const password = '새해복많이받아';
    expect(await backUp(await launchApp(), password, password.normalize('NFD'))).toBeDefined();
  });

  it('shows that it is busy while the file is locked', async () => {
    const phone = await launchApp();
    phone.cipher.encrypt = never;
    await backUp(phone, 'abc123');
    expect(screen.getByRole('button', { name: 'Create backup' })).toBeBusy();
  });

  it('says so when the file cannot be written', async () => {
    const phone = await launchApp();
    phone.files.full = true;
    await backUp(phone, 'abc123');
    expect(screen.getByText(/^The backup could not be made/)).toBeOnTheScreen();
  });

  it('makes no file that would be too large to restore', async () => {
    const phone = await launchApp({ cards: oldPhone.records.rows('cards') });
    await phone.photos.keep('card.jpg', new Uint8Array(50_000_000));
    expect(await backUp(phone, 'abc123')).toBeUndefined();
    expect(screen.getByText(/^The backup would be over 50 MB/)).toBeOnTheScreen();
  });
});

describe('choosing a file', () => {
  it.each([
    ['an empty file', () => new Uint8Array(), /^That file is empty/],
    ['some other file', () => new TextEncoder().encode('BEGIN:VCALENDAR'), /not a Mistleaf backup/],
    ['a newer format', () => file.with(8, 2), /Update Mistleaf to restore it/],
    ['a huge file', () => new Uint8Array(50_000_001), /^That file is over 50 MB/],
  ])('explains %s before asking for a password', async (_, bytes, message) => {
    await chooseBackup(await launchApp(), named(bytes()));
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  it('explains a file that cannot be read', async () => {
    const phone = await launchApp();
    phone.files.pick = () => Promise.reject(new Error('The drive is offline.'));
    await chooseBackup(phone, null);
    expect(screen.getByText(/^That file could not be read/)).toBeOnTheScreen();
  });

  it('says nothing when the picker is closed', async () => {
    await chooseBackup(await launchApp(), null);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('opening a backup', () => {
  it.each([
    ['a changed byte', () => file.with(60, file[60] ^ 1)],
    ['a cut file', () => file.slice(0, -40)],
  ])('calls %s damaged', async (_, bytes) => {
    const phone = await launchApp();
    await chooseBackup(phone, named(bytes()));
    await unlockBackup(phone, 'abc123');
    expect(screen.getByText('Wrong password or damaged file')).toBeOnTheScreen();
  });

  it('changes nothing for a wrong password', async () => {
    const phone = await launchApp({ events: [dentist] });
    const before = [...phone.storage.contents];
    await chooseBackup(phone, named(file));
    await unlockBackup(phone, 'abc124');
    expect(screen.getByText('Wrong password or damaged file')).toBeOnTheScreen();
    expect([...phone.storage.contents]).toEqual(before);
  });

  it('refuses a photo name with a path in it', async () => {
    const phone = await launchApp();
    const photos = new Map([['../card.jpg', Uint8Array.of(1)]]);
    const contents = pack({ createdAt: dentist.createdAt, tables: EMPTY_TABLES, photos });
    await chooseBackup(phone, named(await lockUp(phone.cipher, contents, 'abc123')));
    await unlockBackup(phone, 'abc123');
    expect(screen.getByText(/something that Mistleaf cannot read/)).toBeOnTheScreen();
  });

  it('sets its counts beside the phone’s', async () => {
    await reviewing();
    expect(screen.getByLabelText('Events: 1 on this phone, 2 in the backup')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('first says what will be replaced', async () => {
    await reviewing();
    await tap('Restore this backup');
    expect(screen.getByText(/1 event, 1 to-do and settings will be replaced/)).toBeOnTheScreen();
  });

  it('changes nothing when it is cancelled', async () => {
    const phone = await reviewing();
    await tap('Restore this backup');
    await tap('Cancel');
    await restartApp(phone);
    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });

  it('shows the restored plans in place of the old', async () => {
    await reviewing();
    await confirmRestore();
    await tap('Done');
    await openTab('Today');
    expect(screen.getByText('Tennis')).toBeOnTheScreen();
    expect(screen.queryByText('Dentist')).toBeNull();
  });

  it('schedules the restored alerts in place of the old', async () => {
    const phone = await reviewing();
    await confirmRestore();
    await passTime(1000);
    expect(phone.alerts.scheduled.map(({ title }) => title)).toEqual(['Tennis']);
  });

  it('cannot be left while it writes', async () => {
    const phone = await reviewing();
    phone.photos.keep = never;
    await confirmRestore();
    await tap('Back');
    expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeBusy();
  });

  it.each(['photos', 'storage'])('says that nothing has changed when %s is full', async (place) => {
    const phone = await reviewing();
    phone[place].writesLeft = 0;
    await confirmRestore();
    expect(screen.getByText(/could not be restored, and nothing has changed/)).toBeOnTheScreen();
  });

  it('can be tried again after a failure', async () => {
    const phone = await reviewing();
    phone.storage.writesLeft = 1;
    await confirmRestore();
    phone.storage.writesLeft = Infinity;
    await confirmRestore();
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});
