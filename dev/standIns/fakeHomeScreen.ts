import type { HomeScreen } from '@mistleaf/mobile/src/services/homeScreen';

export function fakeHomeScreen(): HomeScreen {
  return {};
}
