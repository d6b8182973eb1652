import type { Photos } from '../../services/photos';
import type { Services } from '../../services/services';
import { photoNameFrom } from '../../state/card';
import type { Records } from '../../state/records';
import type { Backup } from './file/contents';

/** Under a new name, a restored photo cannot overwrite one that is still in use. */
function withNewPhotoNames(backup: Backup, newId: Services['newId']): Backup {
  const photos: Backup['photos'] = new Map();
  const cards = backup.tables.cards.map((card) => {
    const photo = photoNameFrom(newId());
    const bytes = backup.photos.get(card.photo);
    if (bytes) photos.set(photo, bytes);
    return { ...card, photo };
  });
  return { ...backup, tables: { ...backup.tables, cards }, photos };
}

/** A photo that will not go only takes up space, and the next restore removes it. */
async function discard(photos: Photos, names: readonly string[]): Promise<void> {
  await Promise.allSettled(names.map((name) => photos.remove(name)));
}

/** All or nothing: if it rejects, or the app is killed first, the old records and photos are whole. */
export async function restoreBackup(
  { photos, newId }: Pick<Services, 'photos' | 'newId'>,
  records: Records,
  backup: Backup,
): Promise<void> {
  const oldNames = await photos.names();
  const restored = withNewPhotoNames(backup, newId);
  try {
    for (const [name, bytes] of restored.photos) await photos.keep(name, bytes);
    await records.replaceAll(restored.tables);
  } catch (error) {
    await discard(photos, [...restored.photos.keys()]);
    throw error;
  }
  await discard(photos, oldNames);
}
