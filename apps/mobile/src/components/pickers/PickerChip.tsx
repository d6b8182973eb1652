import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACE, TIGHT_TEXT_SCALE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Tappable } from '../controls/Tappable';
import { Text, useTextScale } from '../text/Text';
import { usePicker, type RenderDialog } from './usePicker';

interface Props {
  label: string;
  value: string;
  /** At the usual text size. */
  leastWidth?: number;
  renderDialog: RenderDialog;
}

/** A value that opens a dialog, for a row that holds more than one. */
export function PickerChip({ label, value, leastWidth = 0, renderDialog }: Props): ReactElement {
  const styles = useStyles();
  const { open, dialog } = usePicker(renderDialog);
  const minWidth = leastWidth * Math.min(useTextScale(), TIGHT_TEXT_SCALE);
  return (
    <>
      <Tappable aria-label={`${label} ${value}`} onPress={open} style={styles.target}>
        <View style={[styles.chip, { minWidth }]}>
          <Text variant="caption" centered style={styles.value}>
            {value}
          </Text>
        </View>
      </Tappable>
      {dialog}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: SIZE.touch, flexShrink: 1, justifyContent: 'center' },
  chip: { padding: SPACE.s, borderRadius: RADIUS.large, backgroundColor: palette.accentWash },
  value: { fontVariant: ['tabular-nums'] },
}));
