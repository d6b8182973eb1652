import { Directory, File, Paths } from 'expo-file-system';
import { toByteArray } from 'react-native-quick-base64';
import { captureRef } from 'react-native-view-shot';

import { JPEG_QUALITY, type Photos } from '../services/photos';
import { writeInto } from './writeInto';

const folder = new Directory(Paths.document, 'photos');

export const phonePhotos: Photos = {
  async capture(view) {
    const jpeg = await captureRef(view, { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' });
    return new Uint8Array(toByteArray(jpeg));
  },
  names: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
  async keep(name, bytes) {
    writeInto(folder, name, bytes);
  },
  read: (name) => new File(folder, name).bytes(),
  remove: async (name) => new File(folder, name).delete(),
  async uriOf(name) {
    const file = new File(folder, name);
    return file.exists ? file.uri : null;
  },
};
