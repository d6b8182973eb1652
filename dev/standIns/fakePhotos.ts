import type { Bytes } from '@mistleaf/mobile/src/services/bytes';
import type { Photos } from '@mistleaf/mobile/src/services/photos';

interface FakePhotos extends Photos {
  contents: Map<string, Bytes>;
  /** Once this many more photos have been kept, the rest fail. */
  writesLeft: number;
}

export function fakePhotos(): FakePhotos {
  const contents = new Map<string, Bytes>();
  let captures = 0;

  return {
    contents,
    writesLeft: Infinity,
    async capture() {
      captures += 1;
      return new TextEncoder().encode(`capture ${captures}`);
    },
    names: async () => [...contents.keys()],
    async keep(name, bytes) {
      if (this.writesLeft <= 0) throw new Error('The disk is full.');
      this.writesLeft -= 1;
      contents.set(name, bytes);
    },
    async read(name) {
      const bytes = contents.get(name);
      if (!bytes) throw new Error(`There is no photo named ${name}.`);
      return bytes;
    },
    async remove(name) {
      contents.delete(name);
    },
    uriOf: async (name) => (contents.has(name) ? `file:///photos/${name}` : null),
  };
}
