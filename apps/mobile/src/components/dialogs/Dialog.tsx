import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import { en } from '../../locales/en';
import { MATERIALS } from '../../theme/materials';
import { RADIUS, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Button, type Action } from '../controls/Button';
import { Text } from '../text/Text';

interface Props {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  confirm?: Action;
  children: ReactNode;
}

/** Open for as long as it is rendered. Android's Back and a tap outside both close it. */
export function Dialog({
  title,
  onClose,
  closeLabel = en.common.cancel,
  confirm,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View aria-modal onAccessibilityEscape={onClose} style={styles.card}>
          <Text role="heading" variant="title" centered style={styles.title}>
            {title}
          </Text>
          {children}
          <View style={styles.actions}>
            <Button look="plain" label={closeLabel} onPress={onClose} />
            {confirm ? <Button {...confirm} /> : null}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: MATERIALS.scrim,
  },
  card: {
    width: '97%',
    maxWidth: 344,
    maxHeight: '86%',
    overflow: 'hidden',
    borderRadius: RADIUS.large,
    backgroundColor: palette.surface,
  },
  title: { padding: SPACE.l, paddingBottom: SPACE.m },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACE.s,
    padding: SPACE.s,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
}));
