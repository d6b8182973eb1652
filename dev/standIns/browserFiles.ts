import type { Files } from '@mistleaf/mobile/src/services/files';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Sharing downloads the file, and picking opens the browser's file chooser. */
export function browserFiles(): Files {
  return {
    async share({ name, mimeType, bytes }) {
      const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
    },
    async pick() {
      const file = await chooseFile();
      if (!file) return null;
      const { name, size } = file;
      return { name, size, read: async () => new Uint8Array(await file.arrayBuffer()) };
    },
  };
}
