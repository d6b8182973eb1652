import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mountain from 'lucide-react-native/icons/mountain';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Shapes from 'lucide-react-native/icons/shapes';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../components/controls/Tappable';
import { Icon } from '../components/marks/Icon';
import { Text } from '../components/text/Text';
import { en } from '../locales/en';
import type { TabRoutes } from '../routes/routes';
import { SIZE } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';

const ICONS = {
  Today: Mountain,
  Calendar: CalendarDays,
  Timetables: Table2,
  Tools: Shapes,
  Settings: Settings2,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const tone = selected ? 'accent' : 'softInk';
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon shape={ICONS[name]} tone={tone} bold={selected} />
            <Text
              variant={selected ? 'label' : 'small'}
              tone={tone}
              allowFontScaling={false}
              style={styles.label}
            >
              {en.common.tabs[name]}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: palette.background,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  tab: {
    flex: 1,
    maxWidth: SIZE.column / 5,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11, lineHeight: 14 },
}));
