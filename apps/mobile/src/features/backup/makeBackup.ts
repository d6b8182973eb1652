import { localDayOf } from '@mistleaf/almanac/days/day';

import type { SharedFile } from '../../services/files';
import type { Photos } from '../../services/photos';
import type { Services } from '../../services/services';
import type { Tables } from '../../state/tables';
import { pack, type Backup } from './file/contents';
import { checkSize, lockUp } from './file/envelope';

/** A card whose photo is lost travels without it, so that one lost file cannot stop a backup. */
async function photosOf(cards: Tables['cards'], photos: Photos): Promise<Backup['photos']> {
  const kept = new Set(await photos.names());
  const found: Backup['photos'] = new Map();
  let byteCount = 0;
  for (const { photo } of cards.filter((card) => kept.has(card.photo))) {
    const bytes = await photos.read(photo);
    byteCount += bytes.length;
    checkSize(byteCount);
    found.set(photo, bytes);
  }
  return found;
}

export async function makeBackup(
  { cipher, clock, photos }: Pick<Services, 'cipher' | 'clock' | 'photos'>,
  tables: Tables,
  password: string,
): Promise<SharedFile> {
  const now = clock.now();
  const contents = pack({
    createdAt: now.toISOString(),
    tables,
    photos: await photosOf(tables.cards, photos),
  });
  return {
    name: `Mistleaf-${localDayOf(now)}.mistleaf`,
    mimeType: 'application/octet-stream',
    bytes: await lockUp(cipher, contents, password),
  };
}
