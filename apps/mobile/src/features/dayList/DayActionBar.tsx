import type { Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAY_ACTIONS } from '../../components/dayActions';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../routes/routes';
import { SIZE, TIGHT_TEXT_SCALE } from '../../theme/tokens';

export function DayActionBar({ day }: { day: Day }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.bar}>
      {DAY_ACTIONS.map(({ screen, icon, label }) => (
        <Tappable
          key={screen}
          onPress={() => navigation.navigate(screen, { day })}
          style={styles.action}
        >
          <Icon shape={icon} tone="accent" size={18} />
          <Text variant="label" tone="accent" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  action: {
    flexGrow: 1,
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
