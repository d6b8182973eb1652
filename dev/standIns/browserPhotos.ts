import type { Photos } from '@mistleaf/mobile/src/services/photos';

export function browserPhotos(): Photos {
  return {};
}
