import { AppState } from 'react-native';

import type { Foreground } from '../services/foreground';

export const phoneForeground: Foreground = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
