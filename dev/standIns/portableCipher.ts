import { webCryptoCipher } from '@mistleaf/mobile/src/phone/webCryptoCipher';
import type { Bytes } from '@mistleaf/mobile/src/services/bytes';
import type { Cipher } from '@mistleaf/mobile/src/services/cipher';

interface PortableCipher extends Cipher {
  /** Resolves when the latest work ends. It runs on another thread, which fake timers cannot hurry. */
  finished(): Promise<unknown>;
}

/** The phone's own cipher code, on the WebCrypto of a browser or of Node. */
export function portableCipher(): PortableCipher {
  const cipher = webCryptoCipher<CryptoKey>(crypto);
  let latest: Promise<unknown> = Promise.resolve();

  function watched(work: Promise<Bytes>): Promise<Bytes> {
    latest = Promise.allSettled([work]);
    return work;
  }

  return {
    randomBytes: cipher.randomBytes,
    encrypt: (lock, plain) => watched(cipher.encrypt(lock, plain)),
    decrypt: (lock, encrypted) => watched(cipher.decrypt(lock, encrypted)),
    finished: () => latest,
  };
}
