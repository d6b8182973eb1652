import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../services/files';
import { writeInto } from './writeInto';

const outbox = new Directory(Paths.cache, 'outbox');

async function emptyOutbox(): Promise<void> {
  if (outbox.exists) outbox.delete();
}

// On Android the receiving app may read a file after the share sheet has closed, so shared files
// are removed at the next launch. If that fails, the launch after it tries again.
void Promise.allSettled([emptyOutbox()]);

export const phoneFiles: Files = {
  async share({ name, mimeType, bytes }) {
    await shareAsync(writeInto(outbox, name, bytes).uri, { mimeType });
  },
  async pick() {
    // A copy would be made before the size is known, and of a video picked by mistake too.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ name, size, uri }] = assets;
    return { name, size: size ?? 0, read: () => new File(uri).bytes() };
  },
};
