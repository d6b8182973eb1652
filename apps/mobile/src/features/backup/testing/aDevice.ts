import { fakePhotos } from '../../../../../../dev/standIns/fakePhotos';
import { memoryStorage } from '../../../../../../dev/standIns/memoryStorage';
import { portableCipher } from '../../../../../../dev/standIns/portableCipher';
import { loadRecords } from '../../../testing/loadRecords';
import { makeBackup } from '../makeBackup';
import { openBackup } from '../openBackup';
import { restoreBackup } from '../restoreBackup';

/** A phone without its screens. Each of `photos` gets a card whose id is its key. */
export async function aDevice({ photos = {}, storage = memoryStorage(), ...tables } = {}) {
  const services = {
    storage,
    photos: fakePhotos(),
    cipher: portableCipher(),
    clock: { now: () => new Date('2027-01-07T12:00') },
    newId: () => crypto.randomUUID(),
  };

  const records = await loadRecords(storage);
  for (const [table, rows] of Object.entries(tables)) records.put(table, ...rows);
  for (const [id, bytes] of Object.entries(photos)) {
    const photo = `${id}.jpg`;
    await services.photos.keep(photo, Uint8Array.from(bytes));
    records.put('cards', { id, photo, paintingId: 1, text: id, createdAt: '2027-01-01T00:00:00Z' });
  }
  await records.save();

  return {
    ...services,
    records,
    async backUp(password = 'abc123') {
      return (await makeBackup(services, records.getState().tables, password)).bytes;
    },
    open: (file, password = 'abc123') => openBackup(services.cipher, file, password),
    restore: (backup) => restoreBackup(services, records, backup),
    /** What the next launch finds, with each card's photo, in base 64, in place of its name. */
    async saved() {
      const saved = (await loadRecords(storage)).getState().tables;
      const cards = saved.cards.map((card) => {
        const bytes = services.photos.contents.get(card.photo);
        return { ...card, photo: bytes ? Buffer.from(bytes).toString('base64') : null };
      });
      return { ...saved, cards };
    },
  };
}
