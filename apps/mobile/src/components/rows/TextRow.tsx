import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { SIZE, SPACE, TYPE } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/usePalette';
import type { FieldProps } from '../controls/fieldProps';
import { Text } from '../text/Text';
import { FieldError } from './FieldError';
import { Hairline } from './Hairline';

interface Props
  extends
    FieldProps<string>,
    Omit<TextInputProps, 'value' | 'onChange' | 'onFocus' | 'onBlur' | 'style'> {
  error?: string;
  /** One paragraph, which runs on to more lines as it grows. Return still submits it. */
  wraps?: boolean;
  ref?: Ref<TextInput>;
}

const WRAPPING: TextInputProps = {
  multiline: true,
  blurOnSubmit: true,
};

const LINE_BREAKS = /[\r\n]+/g;

/** A text field with its label above it and its error below. */
export function TextRow({ label, error, wraps, onChange, ...input }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.row}>
      <Hairline />
      <Text aria-hidden variant="small" tone={focused ? 'accent' : 'softInk'}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onChangeText={(text) => onChange(wraps ? text.replace(LINE_BREAKS, ' ') : text)}
        placeholderTextColor={palette.softInk}
        cursorColor={palette.accent}
        keyboardAppearance={palette.dark ? 'dark' : 'light'}
        {...(wraps && WRAPPING)}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, wraps && styles.wrapping, input.multiline && styles.multiline]}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.xs,
    backgroundColor: palette.surface,
  },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: palette.ink,
    minHeight: SIZE.denseTouch,
    marginTop: -SPACE.xs,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A phone sets such text at the top of its box, so the padding stands in for centring.
  wrapping: { paddingVertical: SPACE.m, maxHeight: 180 },
  multiline: { minHeight: 88, paddingVertical: SPACE.m, textAlignVertical: 'top' },
}));
