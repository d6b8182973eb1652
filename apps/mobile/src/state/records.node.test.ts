import { anEvent } from '@mistleaf/almanac/testing/records';
import { describe, expect, it } from 'vitest';

import { memoryStorage } from '../../../../dev/standIns/memoryStorage';
import { loadRecords } from '../testing/loadRecords';
import { EMPTY_TABLES } from './tables';

const dentist = anEvent({ id: 'dentist', title: 'Dentist' });
const dinner = anEvent({ id: 'dinner', title: 'Dinner' });

async function storageWith(...events) {
  const storage = memoryStorage();
  const records = await loadRecords(storage);
  records.put('events', ...events);
  await records.save();
  return storage;
}

const eventsIn = async (storage) => (await loadRecords(storage)).rows('events');

describe('saving', () => {
  it('finds a saved record at the next launch', async () => {
    expect(await eventsIn(await storageWith(dentist))).toEqual([dentist]);
  });

  it('keeps the last of several quick changes', async () => {
    const storage = await storageWith(dentist);
    const records = await loadRecords(storage);
    records.remove('events', 'dentist');
    records.put('events', dentist, dinner);
    records.remove('events', 'dinner');
    await records.save();
    expect(await eventsIn(storage)).toEqual([dentist]);
  });

  it('keeps a changed record in its place', async () => {
    const records = await loadRecords(await storageWith(dentist, dinner));
    records.put('events', { ...dentist, title: 'Doctor' });
    expect(records.rows('events').map(({ title }) => title)).toEqual(['Doctor', 'Dinner']);
  });

  it('refuses a record that would not load again', async () => {
    const records = await loadRecords(memoryStorage());
    expect(() => records.put('events', { ...dentist, start: '2027-02-30' })).toThrow();
  });

  it('keeps the first lunar calendar when the phone moves to another region', async () => {
    const storage = await storageWith();
    expect((await loadRecords(storage, 'US')).settings().lunarCalendar).toBe('korean');
  });
});

describe('a failed save', () => {
  async function failToSave() {
    const storage = await storageWith();
    const records = await loadRecords(storage);
    storage.writesLeft = 0;
    records.put('events', dentist);
    await records.save();
    return { storage, records };
  }

  it('is reported', async () => {
    const { records } = await failToSave();
    expect(records.getState().saveFailed).toBe(true);
  });

  it('goes out with the next save', async () => {
    const { storage, records } = await failToSave();
    storage.writesLeft = Infinity;
    records.put('events', dinner);
    await records.save();
    expect(await eventsIn(storage)).toEqual([dentist, dinner]);
  });
});

describe('a failed read', () => {
  async function failToRead() {
    const storage = await storageWith(dentist);
    storage.failReads = true;
    return { storage, records: await loadRecords(storage) };
  }

  it('allows no write', async () => {
    const { records } = await failToRead();
    expect(() => records.put('events', dinner)).toThrow('until the saved data has loaded');
  });

  it('can be tried again', async () => {
    const { storage, records } = await failToRead();
    storage.failReads = false;
    await records.load();
    expect(records.rows('events')).toEqual([dentist]);
  });
});

describe.each(['{"id":"dent', '{"id":"dentist"}', 'null', ''])('a record damaged to %j', (text) => {
  async function launchDamaged() {
    const storage = await storageWith(dentist, dinner);
    storage.contents.set('mistleaf/1/events/dentist', text);
    return { storage, records: await loadRecords(storage) };
  }

  it('is counted while the rest load', async () => {
    const { records } = await launchDamaged();
    expect(records.getState()).toMatchObject({ damagedCount: 1, tables: { events: [dinner] } });
  });

  it('is kept when a new record takes its key', async () => {
    const { storage, records } = await launchDamaged();
    records.put('events', dentist);
    await records.save();
    expect([...storage.contents.values()]).toContain(text);
  });
});

describe('the root', () => {
  it('stops the app from touching a newer format', async () => {
    const storage = memoryStorage([['mistleaf/root', '{"format":2}']]);
    expect((await loadRecords(storage)).getState().status).toBe('newer');
  });

  it('can be lost without losing the records', async () => {
    const storage = await storageWith(dentist);
    storage.contents.set('mistleaf/root', '{"form');
    expect(await eventsIn(storage)).toEqual([dentist]);
  });
});

describe('replacing everything', () => {
  it('leaves nothing of the old data in storage', async () => {
    const storage = await storageWith(dentist);
    await (await loadRecords(storage)).replaceAll({ ...EMPTY_TABLES, events: [dinner] });
    expect([...storage.contents.values()].join()).not.toContain('Dentist');
  });

  it.each([
    [0, dentist],
    [1, dentist],
    [2, dinner],
  ])('is all or nothing when the disk fails after %i writes', async (writesLeft, survivor) => {
    const storage = await storageWith(dentist);
    const records = await loadRecords(storage);
    storage.writesLeft = writesLeft;
    await Promise.allSettled([records.replaceAll({ ...EMPTY_TABLES, events: [dinner] })]);
    expect([records.rows('events'), await eventsIn(storage)]).toEqual([[survivor], [survivor]]);
  });
});
