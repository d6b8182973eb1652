import type { Entry, Storage } from '@mistleaf/mobile/src/services/storage';

interface MemoryStorage extends Storage {
  contents: Map<string, string>;
  failReads: boolean;
  /** Once this many more writes or removals have succeeded, the rest fail. */
  writesLeft: number;
}

export function memoryStorage(entries: Iterable<Entry> = []): MemoryStorage {
  const contents = new Map(entries);

  function spendWrite(): void {
    if (storage.writesLeft <= 0) throw new Error('The disk is full.');
    storage.writesLeft -= 1;
  }

  const storage: MemoryStorage = {
    contents,
    failReads: false,
    writesLeft: Infinity,
    keys: async () => [...contents.keys()],
    async read(keys) {
      if (storage.failReads) throw new Error('The disk cannot be read.');
      return keys.flatMap((key): Entry[] => {
        const text = contents.get(key);
        return text === undefined ? [] : [[key, text]];
      });
    },
    async write(written) {
      spendWrite();
      written.forEach(([key, text]) => contents.set(key, text));
    },
    async remove(keys) {
      spendWrite();
      keys.forEach((key) => contents.delete(key));
    },
  };
  return storage;
}
