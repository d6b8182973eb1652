import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../services/wakeLock';

const TAG = 'mistleaf';

export const phoneWakeLock: WakeLock = {
  hold() {
    const held = activateKeepAwakeAsync(TAG);
    return () => void held.then(() => deactivateKeepAwake(TAG));
  },
};
