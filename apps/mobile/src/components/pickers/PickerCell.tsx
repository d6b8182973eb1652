import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZE, TIGHT_TEXT_SCALE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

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

/** Cells of equal width, side by side. */
export function CellRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

/** `count` numbers from `first` up, cut into rows of `columns`. */
export function numberRows(first: number, count: number, columns: number): number[][] {
  return Array.from({ length: count / columns }, (_, row) =>
    Array.from({ length: columns }, (__, column) => first + row * columns + column),
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', paddingHorizontal: 1 },
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.large,
  },
  chosen: { backgroundColor: palette.accent },
}));
