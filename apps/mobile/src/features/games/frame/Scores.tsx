import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type Tone } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { SPACE, TIGHT_TEXT_SCALE } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/usePalette';
import type { GameId } from './rules';
import { useBest } from './useGame';

interface Props {
  id: GameId;
  score: number;
  isNewBest: boolean;
}

export function Scores({ id, score, isNewBest }: Props): ReactElement {
  const styles = useStyles();
  const best = useBest(id);
  return (
    <View style={styles.scores}>
      <Figure label={en.games[id].score} value={score} />
      <View style={styles.rule} />
      {isNewBest ? (
        <Figure label={en.games.newBest} value={best} tone="red" />
      ) : (
        <Figure label={en.games.best} value={best} />
      )}
    </View>
  );
}

interface FigureProps {
  label: string;
  value: number | undefined;
  tone?: Tone;
}

function Figure({ label, value, tone }: FigureProps): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${value ?? en.games.noBest}`}
      style={useStyles().figure}
    >
      <Text variant="display" tone={tone} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {value ?? '–'}
      </Text>
      <Text variant="small" tone={tone ?? 'softInk'} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scores: { flexDirection: 'row', justifyContent: 'center', paddingBottom: SPACE.xs },
  figure: { minWidth: 104, alignItems: 'center' },
  rule: { width: 1, marginTop: SPACE.s, backgroundColor: palette.line },
}));
