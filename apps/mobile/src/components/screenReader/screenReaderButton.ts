import type { ViewProps } from 'react-native';

import type { Action } from '../controls/Button';

/** Makes a view that takes a gesture into a button for a screen reader, which cannot drag. */
export function screenReaderButton(name: string, { label, onPress }: Action): ViewProps {
  return {
    accessible: true,
    role: 'button',
    'aria-label': name,
    accessibilityActions: [{ name: 'activate', label }],
    onAccessibilityAction: onPress,
    onAccessibilityTap: onPress,
  };
}
