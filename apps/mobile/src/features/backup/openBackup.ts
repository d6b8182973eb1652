import type { Bytes } from '../../services/bytes';
import type { Cipher } from '../../services/cipher';
import type { Files } from '../../services/files';
import { unpack, type Backup } from './file/contents';
import { checkEnvelope, checkSize, unlock } from './file/envelope';

export interface LockedBackup {
  name: string;
  bytes: Bytes;
}

/** Refuses a wrong file at once, before a password is asked for. Null if none is picked. */
export async function pickBackup(files: Files): Promise<LockedBackup | null> {
  const picked = await files.pick();
  if (!picked) return null;
  checkSize(picked.size);
  const bytes = await picked.read();
  checkEnvelope(bytes);
  return { name: picked.name, bytes };
}

export async function openBackup(cipher: Cipher, file: Bytes, password: string): Promise<Backup> {
  return unpack(await unlock(cipher, file, password));
}
