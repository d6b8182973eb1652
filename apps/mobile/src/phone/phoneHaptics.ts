import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../services/haptics';

export const phoneHaptics: Haptics = {
  tick: () => void selectionAsync(),
  thud: () => void impactAsync(ImpactFeedbackStyle.Medium),
};
