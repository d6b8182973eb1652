// The outside of a backup file: its header and its lock. docs/formats.md describes the bytes.
import type { Bytes } from '../../../services/bytes';
import type { Cipher, Lock } from '../../../services/cipher';
import { FORMAT } from '../../../state/saving/layout';
import { BackupError } from './backupError';
import { joinBytes } from './joinBytes';

/** A backup is held in memory several times over while it is locked or opened. */
export const LARGEST_MEGABYTES = 50;

const SIGNATURE = new TextEncoder().encode('MISTLEAF');
const ROUNDS = 200_000;

/** In bytes. */
const SALT_SIZE = 16;
const NONCE_SIZE = 12;
const TAG_SIZE = 16;

const FORMAT_AT = SIGNATURE.length;
const SALT_AT = FORMAT_AT + 1;
const NONCE_AT = SALT_AT + SALT_SIZE;
const HEADER_SIZE = NONCE_AT + NONCE_SIZE;

/** The one limit for making a backup and for restoring it. */
export function checkSize(byteCount: number): void {
  if (byteCount > LARGEST_MEGABYTES * 1_000_000) throw new BackupError('tooLarge');
}

/** Throws for every fault that shows without the password. */
export function checkEnvelope(file: Bytes): void {
  checkSize(file.length);
  if (file.length === 0) throw new BackupError('empty');
  if (SIGNATURE.some((byte, at) => file[at] !== byte)) throw new BackupError('otherFile');
  if (file[FORMAT_AT] > FORMAT) throw new BackupError('newer');
  if (file.length < HEADER_SIZE + TAG_SIZE) throw new BackupError('locked');
}

function lockOf(header: Bytes, password: string): Lock {
  return {
    // Keyboards differ in whether they type 한 as one code point or as three.
    password: new TextEncoder().encode(password.normalize('NFC')),
    salt: header.slice(SALT_AT, NONCE_AT),
    nonce: header.slice(NONCE_AT),
    rounds: ROUNDS,
    header,
  };
}

export async function lockUp(cipher: Cipher, contents: Bytes, password: string): Promise<Bytes> {
  checkSize(HEADER_SIZE + contents.length + TAG_SIZE);
  const header = joinBytes([
    SIGNATURE,
    Uint8Array.of(FORMAT),
    cipher.randomBytes(SALT_SIZE),
    cipher.randomBytes(NONCE_SIZE),
  ]);
  return joinBytes([header, await cipher.encrypt(lockOf(header, password), contents)]);
}

export async function unlock(cipher: Cipher, file: Bytes, password: string): Promise<Bytes> {
  checkEnvelope(file);
  const lock = lockOf(file.slice(0, HEADER_SIZE), password);
  try {
    return await cipher.decrypt(lock, file.subarray(HEADER_SIZE));
  } catch {
    throw new BackupError('locked');
  }
}
