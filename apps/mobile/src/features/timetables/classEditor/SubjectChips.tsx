import type { ClassDetails } from '@mistleaf/almanac/timetables/cellChanges';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { Text } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { pigmentWash } from '../../../theme/pigmentWash';
import { RADIUS, SIZE, SPACE } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';

interface Props {
  subjects: ClassDetails[];
  chosen: string;
  onChoose: (details: ClassDetails) => void;
}

export function SubjectChips({ subjects, chosen, onChoose }: Props): ReactElement | null {
  const palette = usePalette();
  if (subjects.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={en.timetables.class.usedSubjects} style={styles.chips}>
      {subjects.map((details) => {
        const { subject, color } = details;
        const isChosen = subject === chosen;
        const backgroundColor = isChosen ? palette.pigments[color] : pigmentWash(palette, color);
        return (
          <Tappable
            key={subject}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(details)}
            style={styles.target}
          >
            <View style={[styles.chip, { backgroundColor }]}>
              <Text
                variant="caption"
                tone={isChosen ? 'onAccent' : 'ink'}
                centered
                numberOfLines={1}
              >
                {subject}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.s,
  },
  target: { minWidth: SIZE.touch, maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, borderRadius: RADIUS.small },
});
