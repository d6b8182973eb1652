import type { Look } from '@mistleaf/almanac/paintings/look';
import { smallLayersFor } from '@mistleaf/almanac/paintings/smallLayersFor';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MATERIALS } from '../../theme/materials';
import type { Size } from '../layout/useMeasuredSize';
import { canvasBox } from './canvasBox';
import { LayerStack } from './LayerStack';

interface Props {
  paintingId: number;
  look: Look;
  size: Size;
}

/** A still painting from small images, light enough to show many at once. */
export function SmallPainting({ paintingId, look, size }: Props): ReactElement {
  return (
    <View style={[size, { overflow: 'hidden', backgroundColor: MATERIALS.paintingPaper }]}>
      <LayerStack
        paintingId={paintingId}
        layers={smallLayersFor(paintingId, look)}
        box={canvasBox(size)}
      />
    </View>
  );
}
