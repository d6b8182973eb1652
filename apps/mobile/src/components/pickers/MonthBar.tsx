import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { en } from '../../locales/en';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';

interface Props<Month> {
  name: string;
  /** Null where the calendar ends. */
  previous: Month | null;
  next: Month | null;
  onStep: (month: Month) => void;
  onPressName: () => void;
}

/** A date picker's month, between arrows to the months beside it. */
export function MonthBar<Month>({
  name,
  previous,
  next,
  onStep,
  onPressName,
}: Props<Month>): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={en.common.pickers.previousMonth}
        disabled={!previous}
        onPress={() => previous && onStep(previous)}
      />
      <View style={styles.name}>
        <Button look="plain" icon={ChevronDown} label={name} onPress={onPressName} />
      </View>
      <IconButton
        icon={ChevronRight}
        label={en.common.pickers.nextMonth}
        disabled={!next}
        onPress={() => next && onStep(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
