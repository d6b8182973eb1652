import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import { Icon } from '../../components/marks/Icon';
import { Page } from '../../components/page/Page';
import { Group } from '../../components/rows/Group';
import { Row } from '../../components/rows/Row';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../routes/routes';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { useBest } from './frame/useGame';
import { EMBLEM_SIZE, GAME_TABLE, type GameEntry } from './gameTable';

export function GamesScreen(): ReactElement {
  return (
    <Page title={en.games.title}>
      <Group>
        {GAME_TABLE.map((entry) => (
          <GameRow key={entry.id} {...entry} />
        ))}
      </Group>
    </Page>
  );
}

function GameRow({ id, emblem, ground }: GameEntry): ReactElement {
  const navigation = useAppNavigation();
  const { background } = usePalette();
  const best = useBest(id);
  const { name, blurb, unit } = en.games[id];
  return (
    <Tappable onPress={() => navigation.navigate('Game', { game: id })} style={styles.row}>
      <View aria-hidden style={[styles.emblem, { backgroundColor: ground ?? background }]}>
        {emblem}
      </View>
      <View style={styles.words}>
        <Row label={name} detail={best === undefined ? blurb : en.games.bestOf(best, unit)}>
          <Icon shape={ChevronRight} tone="softInk" size={SIZE.smallIcon} />
        </Row>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.l },
  emblem: {
    ...EMBLEM_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.large,
  },
  words: { flex: 1 },
});
