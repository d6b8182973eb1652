import type { TextInputProps } from 'react-native';

type PasswordInput = Pick<
  TextInputProps,
  'secureTextEntry' | 'autoCapitalize' | 'autoCorrect' | 'spellCheck'
>;

/**
 * Keeps the keyboard from changing what is typed. iOS gives a hidden field only Latin keyboards, so
 * a password in Hangul can be typed only while it is shown.
 */
export function passwordInput(shown: boolean): PasswordInput {
  return { secureTextEntry: !shown, autoCapitalize: 'none', autoCorrect: false, spellCheck: false };
}
