import type { Cipher } from '@mistleaf/mobile/src/services/cipher';

export function portableCipher(): Cipher {
  return {};
}
