import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { ValueProps } from '../../components/controls/fieldProps';
import { Tappable } from '../../components/controls/Tappable';
import { Icon } from '../../components/marks/Icon';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { paletteOf, type Palette } from '../../theme/palettes';
import { RADIUS, SPACE, TIGHT_TEXT_SCALE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';

const SWATCH_SIZE = 56;
const FAR_HILLS = 'M0 36C6 34 11 17 17 17S26 33 32 34S40 27 45 28S52 36 56 37V56H0Z';
const NEAR_HILLS = 'M0 46C7 46 10 41 16 42S24 48 30 46S37 37 43 38S50 46 56 47V56H0Z';

export function ThemeSwatches({ value, onChange }: ValueProps<number>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={en.settings.theme} style={styles.grid}>
      {en.settings.themes.map((name, at) => {
        const theme = at + 1;
        const chosen = theme === value;
        return (
          <Tappable
            key={name}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(theme)}
            style={styles.cell}
          >
            <View style={[styles.ring, chosen && styles.chosenRing]}>
              <View style={styles.swatch}>
                <Landscape palette={paletteOf(theme)} />
              </View>
              {chosen ? (
                <View style={styles.tick}>
                  <Icon shape={Check} tone="onAccent" size={12} bold />
                </View>
              ) : null}
            </View>
            <Text
              variant="small"
              tone={chosen ? 'accent' : 'softInk'}
              centered
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            >
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

function Landscape({ palette: { background, accent, red } }: { palette: Palette }): ReactElement {
  return (
    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
      <Rect width={SWATCH_SIZE} height={SWATCH_SIZE} fill={background} />
      <Circle cx={39} cy={15} r={3.5} fill={red} />
      <Path d={FAR_HILLS} fill={accent} opacity={0.28} />
      <Path d={NEAR_HILLS} fill={accent} />
    </Svg>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.s },
  cell: { width: '25%', alignItems: 'center', gap: 2, paddingVertical: 6 },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.large + 4,
    borderColor: palette.surface,
  },
  chosenRing: { borderColor: palette.accent },
  swatch: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.large,
    borderColor: palette.line,
  },
  tick: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 3,
    borderRadius: 9,
    backgroundColor: palette.accent,
  },
}));
