import type { Files, SharedFile } from '@mistleaf/mobile/src/services/files';

interface FakeFiles extends Files {
  /** What has reached the share sheet, oldest first. */
  shared: SharedFile[];
  /** What the user picks. With null, they cancel. */
  toPick: Pick<SharedFile, 'name' | 'bytes'> | null;
  full: boolean;
}

export function fakeFiles(): FakeFiles {
  return {
    shared: [],
    toPick: null,
    full: false,
    async share(file) {
      if (this.full) throw new Error('The disk is full.');
      this.shared.push(file);
    },
    async pick() {
      if (!this.toPick) return null;
      const { name, bytes } = this.toPick;
      return { name, size: bytes.length, read: async () => bytes };
    },
  };
}
