import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/tokens';
import { Button, type Action } from '../controls/Button';
import { Icon, type IconShape } from '../marks/Icon';
import { Text } from '../text/Text';

interface Props {
  icon: IconShape;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Icon shape={icon} tone="softInk" size={40} />
      <Text variant="heading" centered>
        {title}
      </Text>
      <Text variant="caption" tone="softInk" centered style={styles.message}>
        {message}
      </Text>
      {action ? <Button {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.s, padding: SPACE.xxl },
  message: { maxWidth: 300, marginBottom: SPACE.s },
});
