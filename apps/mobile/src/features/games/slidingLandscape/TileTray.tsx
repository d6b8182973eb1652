import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '../../../components/controls/Tappable';
import type { Size } from '../../../components/layout/useMeasuredSize';
import { Text } from '../../../components/text/Text';
import { en } from '../../../locales/en';
import { MATERIALS } from '../../../theme/materials';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { Gliding } from '../board/Gliding';
import { indices, spotOf } from '../board/grid';
import { SIDE, TILE_COUNT } from './slidingLandscape';

/** In points: the line of tray that shows round each tile. */
const SEAM = 2;

interface Props {
  tiles: number[];
  size: Size;
  /** As large as the tray. Each tile shows its own part of it. */
  picture: ReactNode;
  onTap: (cell: number) => void;
}

/** The tiles are numbered, since several may show nothing but bare paper. */
export function TileTray({ tiles, size, picture, onTap }: Props): ReactElement {
  const width = (size.width - SEAM) / SIDE - SEAM;
  const height = (size.height - SEAM) / SIDE - SEAM;

  function cornerOf(cell: number): { x: number; y: number } {
    const { row, column } = spotOf(cell, SIDE);
    return { x: SEAM + column * (width + SEAM), y: SEAM + row * (height + SEAM) };
  }

  function drawTile(tile: number): ReactElement {
    const cell = tiles.indexOf(tile);
    const home = cornerOf(tile);
    return (
      <Gliding key={tile} {...cornerOf(cell)}>
        <Tappable
          aria-label={en.games.slidingLandscape.tile(tile + 1, spotOf(cell, SIDE))}
          onPress={() => onTap(cell)}
          style={[styles.tile, { width, height }]}
        >
          <View style={[styles.picture, { left: -home.x, top: -home.y }]}>{picture}</View>
          <View style={styles.badge}>
            <Text variant="heading" centered allowFontScaling={false} style={styles.number}>
              {tile + 1}
            </Text>
          </View>
        </Tappable>
      </Gliding>
    );
  }

  return <View style={[styles.tray, size]}>{indices(TILE_COUNT).map(drawTile)}</View>;
}

const styles = StyleSheet.create({
  tray: { borderRadius: RADIUS.small, backgroundColor: MATERIALS.slate },
  tile: { overflow: 'hidden', borderRadius: SEAM },
  picture: { position: 'absolute' },
  badge: { width: 18, margin: SPACE.xs, borderRadius: SEAM, backgroundColor: MATERIALS.sealRed },
  number: { fontSize: 13, lineHeight: 18, color: MATERIALS.sealPaper },
});
