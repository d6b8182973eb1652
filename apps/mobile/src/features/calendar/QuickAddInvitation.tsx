import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../routes/routes';
import { SIZE, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';

export function QuickAddInvitation({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('QuickAdd')} style={styles.invitation}>
      <Text variant="caption" tone="softInk" style={styles.message}>
        {message}
      </Text>
      <Text variant="label" tone="accent">
        {en.calendar.addPlan}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  invitation: {
    minHeight: SIZE.denseTouch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  message: { flex: 1 },
}));
