import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  label: string;
  value: string;
  renderDialog: (close: () => void) => ReactElement;
}

/** A value that opens a dialog, for a row that holds more than one. */
export function PickerChip({ label, value, renderDialog }: Props): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={`${label} ${value}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.target}
      >
        <View style={styles.chip}>
          <Text variant="caption" style={styles.value}>
            {value}
          </Text>
        </View>
      </Tappable>
      {isOpen ? renderDialog(() => setIsOpen(false)) : null}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: SIZE.touch, flexShrink: 1, justifyContent: 'center' },
  chip: { padding: SPACE.s, borderRadius: RADIUS.large, backgroundColor: palette.accentWash },
  value: { fontVariant: ['tabular-nums'] },
}));
