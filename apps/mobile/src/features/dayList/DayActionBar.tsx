import type { Day } from '@mistleaf/almanac/days/day';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import { DAY_ACTIONS } from '../../components/days/dayActions';
import { Icon } from '../../components/marks/Icon';
import { Text } from '../../components/text/Text';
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
