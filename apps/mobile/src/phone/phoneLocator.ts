import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Locator } from '../services/locator';

/** expo-location waits for a position without end. */
const PATIENCE_MS = 10_000;

function timeLimit(): Promise<never> {
  return new Promise((_, reject) => {
    setTimeout(() => reject(new Error('No position came in time.')), PATIENCE_MS);
  });
}

export const phoneLocator: Locator = {
  async locate() {
    try {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) return 'denied';
      const position = getCurrentPositionAsync({ accuracy: Accuracy.Low });
      const { coords } = await Promise.race([position, timeLimit()]);
      return { lat: coords.latitude, lon: coords.longitude };
    } catch {
      return 'unavailable';
    }
  },
};
