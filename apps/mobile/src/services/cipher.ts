import type { Bytes } from './bytes';

export interface Lock {
  password: Bytes;
  salt: Bytes;
  rounds: number;
  nonce: Bytes;
  /** Not encrypted, but a change to it makes decryption fail. */
  header: Bytes;
}

/** AES-256-GCM, with a key from PBKDF2-SHA-256. The 16-byte tag follows the encrypted bytes. */
export interface Cipher {
  randomBytes(count: number): Bytes;
  encrypt(lock: Lock, plain: Bytes): Promise<Bytes>;
  /** Rejects if the password is wrong, or if any byte has changed. */
  decrypt(lock: Lock, encrypted: Bytes): Promise<Bytes>;
}
