import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Entry, Storage } from '../services/storage';

export const phoneStorage: Storage = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    const pairs = await AsyncStorage.multiGet(keys);
    return pairs.filter((pair): pair is Entry => typeof pair[1] === 'string');
  },
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
