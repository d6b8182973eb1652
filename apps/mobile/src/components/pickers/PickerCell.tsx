import type { ReactElement } from 'react';

import { RADIUS, SIZE, TIGHT_TEXT_SCALE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Tappable } from '../controls/Tappable';
import { Text } from '../text/Text';

export const CELL_HEIGHT = SIZE.denseTouch;

interface Props {
  text: string;
  /** What a screen reader says, if the text alone is not enough. */
  label?: string;
  chosen: boolean;
  faint?: boolean;
  onPress: () => void;
}

export function PickerCell({ text, label, chosen, faint, onPress }: Props): ReactElement {
  const styles = useStyles();
  const restingTone = faint ? 'softInk' : 'ink';
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.cell, chosen && styles.chosen]}
    >
      <Text
        variant={faint ? 'small' : 'body'}
        tone={chosen ? 'onAccent' : restingTone}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {text}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.large,
  },
  chosen: { backgroundColor: palette.accent },
}));
