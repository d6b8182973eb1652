import type { Bytes } from '@mistleaf/mobile/src/services/bytes';
import { JPEG_QUALITY, type Photos } from '@mistleaf/mobile/src/services/photos';
import { toJpeg } from 'html-to-image';

async function bytesOf(response: Response | undefined): Promise<Bytes> {
  if (!response) throw new Error('There is no such photo.');
  return new Uint8Array(await response.arrayBuffer());
}

/** Keeps photos in the browser's cache storage, where they outlive a reload. */
export function browserPhotos(): Photos {
  const folder = `${location.origin}/photos/`;
  const open = (): Promise<Cache> => caches.open('photos');

  return {
    async capture(view) {
      if (!(view instanceof HTMLElement)) throw new Error('In a browser, a view is an element.');
      return bytesOf(await fetch(await toJpeg(view, { quality: JPEG_QUALITY, pixelRatio: 3 })));
    },
    async names() {
      const requests = await (await open()).keys();
      return requests.map(({ url }) => url.slice(folder.length));
    },
    keep: async (name, bytes) => (await open()).put(folder + name, new Response(bytes)),
    read: async (name) => bytesOf(await caches.match(folder + name)),
    async remove(name) {
      await (await open()).delete(folder + name);
    },
    async uriOf(name) {
      const response = await caches.match(folder + name);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
  };
}
