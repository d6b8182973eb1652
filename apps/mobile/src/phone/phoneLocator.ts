import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Locator } from '../services/locator';

/** expo-location waits for a position without end. */
const PATIENCE_MS = 10_000;

export const phoneLocator: Locator = {
  async locate() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    return new Promise((resolve) => {
      setTimeout(() => resolve('unavailable'), PATIENCE_MS);
      getCurrentPositionAsync({ accuracy: Accuracy.Low }).then(
        ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
        () => resolve('unavailable'),
      );
    });
  },
};
