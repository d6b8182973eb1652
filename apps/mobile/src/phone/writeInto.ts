import { File, type Directory } from 'expo-file-system';

import type { Bytes } from '../services/bytes';

export function writeInto(folder: Directory, name: string, bytes: Bytes): File {
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(bytes);
  return file;
}
