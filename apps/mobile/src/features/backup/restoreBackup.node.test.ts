import { anEvent, aTodo } from '@mistleaf/almanac/testing/records';
import { describe, expect, it } from 'vitest';

import { manyEvents } from '../../../../../dev/sampleData/heavyData';
import { aDevice } from './testing/aDevice';

const source = await aDevice({
  events: manyEvents('2027-01-07', 250),
  todos: [aTodo()],
  photos: { sameName: [1, 1], onlyInBackup: [2, 2] },
});
const backup = await source.open(await source.backUp());

const aUsedDevice = () =>
  aDevice({
    events: [anEvent({ title: 'Only on this phone' })],
    stamps: [{ date: '2027-01-01', stampId: 3 }],
    photos: { sameName: [8, 8], onlyOnPhone: [9, 9] },
  });

/** Two photos, the settings, two batches of events, the to-dos, the cards, and the switch itself. */
const WRITES_TO_SWITCH = [1, 2, 3, 4, 5, 6, 7, 8];

/** The removal of the old rows, and of the two old photos. */
const WRITES_AFTER_SWITCH = [9, 10, 11];

/** Runs `mishap` in place of the nth write or removal, whether of rows or of a photo. */
function atWrite({ storage, photos }, nth, mishap) {
  let count = 0;
  const counted =
    (write) =>
    (...written) => {
      count += 1;
      return count === nth ? mishap() : write(...written);
    };
  storage.write = counted(storage.write);
  storage.remove = counted(storage.remove);
  photos.keep = counted(photos.keep.bind(photos));
  photos.remove = counted(photos.remove);
}

function restoreFailingAt(device, nth) {
  atWrite(device, nth, () => Promise.reject(new Error('The disk is full.')));
  return device.restore(backup);
}

/** The nth write never returns, so nothing after it runs. */
function restoreKilledAt(device, nth) {
  return new Promise((killed) => {
    atWrite(device, nth, () => new Promise(() => killed()));
    void device.restore(backup);
  });
}

describe('a restore', () => {
  it('replaces every record and photo', async () => {
    const device = await aUsedDevice();
    await device.restore(backup);
    expect(await device.saved()).toEqual(await source.saved());
  });

  it('leaves only the photos of the restored cards, even after a killed restore', async () => {
    const device = await aUsedDevice();
    await restoreKilledAt(device, 2);
    await device.restore(backup);
    const inUse = device.records.rows('cards').map(({ photo }) => photo);
    expect(await device.photos.names()).toEqual(inUse);
  });
});

describe.each(WRITES_TO_SWITCH)('at write %i, before the switch', (nth) => {
  it('a failure leaves the old data whole', async () => {
    const device = await aUsedDevice();
    const before = await device.saved();
    await expect(restoreFailingAt(device, nth)).rejects.toThrow('The disk is full.');
    expect(await device.saved()).toEqual(before);
  });

  it('a failure leaves no restored photo behind', async () => {
    const device = await aUsedDevice();
    await Promise.allSettled([restoreFailingAt(device, nth)]);
    expect(await device.photos.names()).toEqual(['sameName.jpg', 'onlyOnPhone.jpg']);
  });

  it('a kill leaves the old data whole', async () => {
    const device = await aUsedDevice();
    const before = await device.saved();
    await restoreKilledAt(device, nth);
    expect(await device.saved()).toEqual(before);
  });
});

describe.each(WRITES_AFTER_SWITCH)('at write %i, after the switch', (nth) => {
  it.each([
    ['failure', restoreFailingAt],
    ['kill', restoreKilledAt],
  ])('a %s leaves the restored data whole', async (_, restoreWithMishap) => {
    const device = await aUsedDevice();
    await restoreWithMishap(device, nth);
    expect(await device.saved()).toEqual(await source.saved());
  });
});
