import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import { TightText } from '../../components/text/TightText';
import { useRecords, useSettings } from '../../state/useStores';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';

interface Props {
  setting: 'showEventTitles' | 'yearShowLongWeekends' | 'yearShowEvents';
  label: string;
  hint?: string;
}

/** A small switch for one of the calendar's settings. It is inked in while on. */
export function SettingChip({ setting, label, hint }: Props): ReactElement {
  const styles = useStyles();
  const { changeSettings } = useRecords();
  const on = useSettings()[setting];
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      accessibilityHint={hint}
      onPress={() => changeSettings({ [setting]: !on })}
      style={styles.target}
    >
      <View style={[styles.chip, on && styles.on]}>
        <TightText variant="small" tone={on ? 'onAccent' : 'softInk'}>
          {label}
        </TightText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: SIZE.denseTouch, justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACE.s - 1,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: palette.softInk,
  },
  on: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
