import type { Sighting } from '@mistleaf/almanac/dailyPage/dailyPage';
import { PAINTING_COUNT, PAINTINGS, type Painting } from '@mistleaf/almanac/paintings/catalogue';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tappable } from '../../components/controls/Tappable';
import type { Size } from '../../components/layout/useMeasuredSize';
import { FixedPage } from '../../components/page/Page';
import { SmallPainting } from '../../components/painting/SmallPainting';
import { Text } from '../../components/text/Text';
import { en } from '../../locales/en';
import { useAppNavigation } from '../../routes/routes';
import { useTable } from '../../state/useStores';
import { SIZE, SPACE } from '../../theme/tokens';
import { themedStyles } from '../../theme/usePalette';

const COLUMNS = 3;
const LEAF_SHAPE = 1.5;

interface Leaf {
  painting: Painting;
  sighting?: Sighting;
}

export function AlbumScreen(): ReactElement {
  const styles = useStyles();
  const sightings = useTable('sightings');
  const room = Math.min(SIZE.column, useWindowDimensions().width) - 2 * SPACE.l;
  const width = Math.floor((room - (COLUMNS - 1) * SPACE.m) / COLUMNS);
  const size = { width, height: Math.round(width * LEAF_SHAPE) };
  // The paintings seen so far come first, and the blank leaves follow.
  const leaves = PAINTINGS.map((painting): Leaf => ({
    painting,
    sighting: sightings.find(({ paintingId }) => paintingId === painting.id),
  })).sort(
    (one, other) =>
      Number(!one.sighting) - Number(!other.sighting) || one.painting.id - other.painting.id,
  );

  return (
    <FixedPage title={en.album.title}>
      <FlatList
        data={leaves}
        numColumns={COLUMNS}
        initialNumToRender={4}
        windowSize={5}
        keyExtractor={({ painting }) => painting.name}
        columnWrapperStyle={styles.row}
        ListHeaderComponent={
          <View style={styles.intro}>
            <Text variant="heading">{en.album.progress(sightings.length, PAINTING_COUNT)}</Text>
            <Text variant="caption" tone="softInk">
              {en.album.howToFill}
            </Text>
          </View>
        }
        renderItem={({ item }) => <AlbumLeaf {...item} size={size} />}
      />
    </FixedPage>
  );
}

function AlbumLeaf({ painting, sighting, size }: Leaf & { size: Size }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();

  if (!sighting) {
    return (
      <View
        accessible
        role="img"
        aria-label={en.album.unseen(painting.id)}
        style={[styles.blank, size]}
      >
        <Text variant="heading" tone="softInk">
          {painting.id}
        </Text>
      </View>
    );
  }

  return (
    <Tappable
      onPress={() => navigation.navigate('AlbumLeaf', { paintingId: painting.id })}
      style={[styles.leaf, { width: size.width }]}
    >
      <SmallPainting paintingId={painting.id} look={sighting.look} size={size} />
      <View style={[styles.edge, size]} />
      <Text variant="small" centered>
        {painting.title.english}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => {
  const edge = { borderWidth: StyleSheet.hairlineWidth, borderColor: palette.line };
  return {
    intro: { padding: SPACE.l, paddingTop: SPACE.s },
    row: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
    leaf: { gap: SPACE.xs },
    edge: { position: 'absolute', ...edge },
    blank: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.surface,
      ...edge,
    },
  };
});
