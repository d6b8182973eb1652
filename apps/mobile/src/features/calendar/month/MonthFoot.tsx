import type { DayNotes } from '@mistleaf/almanac/agenda/dayNotes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TightText } from '../../../components/text/TightText';
import { en } from '../../../locales/en';
import { TERM_NAMES } from '../../../locales/words/termNames';
import { FONT, SPACE } from '../../../theme/tokens';
import { LongWeekendsLink } from '../LongWeekendsLink';

/** A footnote that puts the month's two solar terms into English. */
export function MonthFoot({ notes }: { notes: DayNotes[] }): ReactElement {
  const terms = notes.flatMap(({ newTerm }) => (newTerm === null ? [] : [TERM_NAMES[newTerm]]));
  return (
    <View style={styles.foot}>
      <View aria-hidden>
        {terms.map(({ chinese, english }) => (
          <View key={english} style={styles.term}>
            <TightText variant="small" tone="accent" style={styles.chinese}>
              {chinese}
            </TightText>
            <TightText variant="small" tone="softInk">
              {english}
            </TightText>
          </View>
        ))}
      </View>
      <LongWeekendsLink text={en.longWeekends.title} label={en.calendar.findLongWeekends} />
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.m },
  term: { flexDirection: 'row', gap: 6 },
  chinese: { fontFamily: FONT.serif },
});
