import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Button, type Action } from '../controls/Button';
import { Icon } from '../marks/Icon';
import { useAnnouncement } from '../screenReader/useAnnouncement';
import { Text } from '../text/Text';

interface Props {
  message: string;
  action?: Action;
}

/** A full-width banner that says what is wrong, and what to do about it. */
export function Notice({ message, action }: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <Icon shape={CircleAlert} tone="red" />
      <Text role="alert" variant="caption" style={styles.message}>
        {message}
      </Text>
      {action ? <Button look="plain" {...action} /> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.l,
    backgroundColor: palette.accentWash,
  },
  message: { flex: 1, padding: SPACE.m },
}));
