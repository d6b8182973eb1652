import { en } from '../../locales/en';
import type { Bytes } from '../../services/bytes';
import type { Files } from '../../services/files';
import { photoNameFrom, type Card } from '../../state/card';
import type { Stores } from '../../state/stores';

/** The photo is kept first, so that no card is ever listed without one. */
export async function saveCard(
  { services, records }: Stores,
  card: Pick<Card, 'paintingId' | 'text'>,
  jpeg: Bytes,
): Promise<void> {
  const id = services.newId();
  const photo = photoNameFrom(id);
  await services.photos.keep(photo, jpeg);
  records.put('cards', { ...card, id, photo, createdAt: services.clock.now().toISOString() });
}

export async function deleteCard({ services, records }: Stores, card: Card): Promise<void> {
  records.remove('cards', card.id);
  await records.save();
  // A card that storage still holds comes back at the next launch, and will need its photo.
  if (records.getState().saveFailed) return;
  await Promise.allSettled([services.photos.remove(card.photo)]);
}

export function shareCard(files: Files, jpeg: Bytes): Promise<void> {
  return files.share({ name: en.cards.fileName, mimeType: 'image/jpeg', bytes: jpeg });
}
