import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../../../locales/en';
import { SPACE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';
import { LongWeekendsLink } from '../LongWeekendsLink';
import { SettingChip } from '../SettingChip';

/** Chooses what the year is marked with. */
export function YearKey(): ReactElement {
  return (
    <View style={useStyles().key}>
      <SettingChip setting="yearShowEvents" label={en.calendar.events} />
      <SettingChip setting="yearShowLongWeekends" label={en.longWeekends.title} />
      <LongWeekendsLink text={en.calendar.list} label={en.calendar.listLongWeekends} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  key: {
    flexDirection: 'row',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
}));
