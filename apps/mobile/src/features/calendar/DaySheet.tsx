import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { Day } from '@mistleaf/almanac/days/day';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/controls/IconButton';
import { DAY_ACTIONS } from '../../components/days/dayActions';
import { LinkRow } from '../../components/rows/LinkRow';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { mediumDate } from '../../locales/words/dateWords';
import { useAppNavigation } from '../../routes/routes';
import { MATERIALS } from '../../theme/materials';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';

interface Props {
  day: Day;
  onClose: () => void;
}

/**
 * What a long press on a day offers. The modal lifts it over the tab bar, takes Android's Back and
 * keeps a screen reader inside. The sheet itself must not be `accessible`, or it would hide its rows.
 */
export function DaySheet({ day, onClose }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableOverDrag={false}
          backgroundComponent={null}
          handleComponent={null}
          onClose={onClose}
        >
          <BottomSheetView>
            <View
              onAccessibilityEscape={onClose}
              style={[styles.sheet, { paddingBottom: insets.bottom + SPACE.s }]}
            >
              <View style={styles.head}>
                <Text role="heading" variant="heading" style={styles.title}>
                  {mediumDate(day)}
                </Text>
                <IconButton icon={X} tone="softInk" label={en.common.close} onPress={onClose} />
              </View>
              {DAY_ACTIONS.map(({ screen, icon, label }) => (
                <LinkRow
                  key={screen}
                  icon={icon}
                  label={label}
                  onPress={() => {
                    onClose();
                    navigation.navigate(screen, { day });
                  }}
                />
              ))}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: MATERIALS.scrim },
  sheet: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
    backgroundColor: palette.surface,
  },
  head: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, padding: SPACE.l },
}));
