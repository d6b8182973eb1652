import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import { Seal } from '../../../components/marks/Seal';
import { Text } from '../../../components/text/Text';
import { VerticalText } from '../../../components/text/VerticalText';
import { en } from '../../../locales/en';
import { TERM_NAMES } from '../../../locales/words/termNames';
import { RADIUS, SPACE, TIGHT_TEXT_SCALE } from '../../../theme/tokens';
import { themedStyles, usePalette } from '../../../theme/usePalette';

const words = en.games.turnOfYear;

/** Holds two lines of its text at their largest. */
export const CARD_HEIGHT = 52;
const GLYPH_SIZE = 14;

const TONES = { waiting: 'ink', placed: 'softInk', tooSoon: 'red' } as const;

export type Standing = keyof typeof TONES;

interface Props {
  term: number;
  standing: Standing;
  onTap: (term: number) => void;
}

/** A term's two names. Once it is placed, the Chinese one becomes a seal. */
export function TermCard({ term, standing, onTap }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { chinese, english } = TERM_NAMES[term];
  const tone = TONES[standing];
  const labels = { waiting: english, placed: words.placed(english), tooSoon: words.later(english) };
  return (
    <Tappable
      aria-label={labels[standing]}
      onPress={() => onTap(term)}
      style={[styles.card, styles[standing]]}
    >
      <View style={styles.chinese}>
        {standing === 'placed' ? (
          <Seal text={chinese} glyphSize={GLYPH_SIZE} />
        ) : (
          <VerticalText text={chinese} glyphSize={GLYPH_SIZE} color={palette[tone]} />
        )}
      </View>
      <Text
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.english}
      >
        {english}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: CARD_HEIGHT,
    paddingHorizontal: SPACE.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
  waiting: { borderColor: palette.softInk, backgroundColor: palette.surface },
  tooSoon: { borderColor: palette.red, borderStyle: 'dashed', backgroundColor: palette.surface },
  placed: { borderColor: palette.line },
  chinese: { width: 20, alignItems: 'center' },
  english: { flex: 1 },
}));
