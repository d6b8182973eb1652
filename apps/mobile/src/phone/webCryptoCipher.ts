import type { Bytes } from '../services/bytes';
import type { Cipher, Lock } from '../services/cipher';

interface GcmParams {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData: Bytes;
}

/** The part of WebCrypto that is used. Each implementation has its own type of key. */
interface WebCrypto<Key> {
  getRandomValues(bytes: Bytes): unknown;
  subtle: {
    importKey(
      format: 'raw',
      bytes: Bytes,
      algorithm: { name: 'PBKDF2' },
      extractable: false,
      usages: 'deriveKey'[],
    ): Promise<Key>;
    deriveKey(
      algorithm: { name: 'PBKDF2'; hash: 'SHA-256'; salt: Bytes; iterations: number },
      password: Key,
      wanted: { name: 'AES-GCM'; length: 256 },
      extractable: false,
      usages: ('encrypt' | 'decrypt')[],
    ): Promise<Key>;
    encrypt(params: GcmParams, key: Key, bytes: Bytes): Promise<ArrayBuffer>;
    decrypt(params: GcmParams, key: Key, bytes: Bytes): Promise<ArrayBuffer>;
  };
}

export function webCryptoCipher<Key>(crypto: WebCrypto<Key>): Cipher {
  async function keyFor({ password, salt, rounds }: Lock): Promise<Key> {
    return crypto.subtle.deriveKey(
      { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: rounds },
      await crypto.subtle.importKey('raw', password, { name: 'PBKDF2' }, false, ['deriveKey']),
      { name: 'AES-GCM', length: 256 },
      false,
      ['encrypt', 'decrypt'],
    );
  }

  async function apply(direction: 'encrypt' | 'decrypt', lock: Lock, bytes: Bytes): Promise<Bytes> {
    const params: GcmParams = { name: 'AES-GCM', iv: lock.nonce, additionalData: lock.header };
    return new Uint8Array(await crypto.subtle[direction](params, await keyFor(lock), bytes));
  }

  return {
    randomBytes(count) {
      const bytes = new Uint8Array(count);
      crypto.getRandomValues(bytes);
      return bytes;
    },
    encrypt: (lock, plain) => apply('encrypt', lock, plain),
    decrypt: (lock, encrypted) => apply('decrypt', lock, encrypted),
  };
}
