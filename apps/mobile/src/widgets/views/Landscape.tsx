import { paintingOf } from '@mistleaf/almanac/paintings/catalogue';
import { inscriptionFor, SEAL_SIZE } from '@mistleaf/almanac/paintings/inscriptionFor';
import { INSCRIPTION_MARGIN, type ImageLayer, type Layer } from '@mistleaf/almanac/paintings/layer';
import { sharedLayer } from '@mistleaf/almanac/paintings/layerParts';
import type { Look } from '@mistleaf/almanac/paintings/look';
import { smallLayersFor } from '@mistleaf/almanac/paintings/smallLayersFor';
import type { ReactElement } from 'react';
import { FlexWidget, ImageWidget, OverlapWidget } from 'react-native-android-widget';

import type { Size } from '../../components/layout/useMeasuredSize';
import { canvasBox, frameBox, hungSize, type Box } from '../../components/painting/canvasBox';
import { layerSource } from '../../components/painting/layerSource';
import { withOpacity, type Color } from '../../theme/color';
import { MATERIALS } from '../../theme/materials';
import { SPACE } from '../../theme/tokens';
import { FILL } from '../parts/layout';
import { SerifColumn } from '../parts/lettering';

interface Props {
  paintingId: number;
  look: Look;
  size: Size;
}

export function Landscape({ paintingId, look, size }: Props): ReactElement {
  const canvas = canvasBox(size);
  const showsSky = hungSize(size).width === size.width;

  function drawLayer(layer: Layer, at: number): ReactElement {
    if (layer.kind === 'fill') {
      const backgroundColor = withOpacity(layer.color as Color, layer.opacity);
      return <FlexWidget key={at} style={{ ...FILL, backgroundColor }} />;
    }
    const frame = frameBox(layer.frame, canvas);
    const box = { ...frame, left: canvas.left + frame.left, top: canvas.top + frame.top };
    return <Picture key={at} paintingId={paintingId} layer={layer} box={box} />;
  }

  return (
    <OverlapWidget style={{ ...size, backgroundColor: MATERIALS.paintingPaper }}>
      {smallLayersFor(paintingId, look).map(drawLayer)}
      {showsSky ? <Inscription paintingId={paintingId} look={look} size={size} /> : null}
    </OverlapWidget>
  );
}

interface PictureProps {
  paintingId: number;
  layer: ImageLayer;
  box: Box;
}

/** The image's size scales only its bitmap. Without one of its own, the view stops at its parent. */
function Picture({
  paintingId,
  layer,
  box: { left, top, width, height },
}: PictureProps): ReactElement {
  return (
    <ImageWidget
      image={layerSource(paintingId, layer)}
      imageWidth={Math.ceil(width)}
      imageHeight={Math.ceil(height)}
      resizeMode="stretch"
      style={{ width, height, marginLeft: left, marginTop: top }}
    />
  );
}

/** The brushed title would need a tint to show at night, so here the title is set in type. */
function Inscription({ paintingId, look, size: { width } }: Props): ReactElement {
  const alignItems = inscriptionFor(paintingId, look).side === 'left' ? 'flex-start' : 'flex-end';
  const color = look.light === 'night' ? MATERIALS.sealPaper : MATERIALS.paintingInk;
  const glyphSize = Math.max(9, width / 16);
  const sealWidth = glyphSize * 0.8;
  const sealHeight = (sealWidth * SEAL_SIZE.height) / SEAL_SIZE.width;
  const sealBox = { left: 0, top: glyphSize / 3, width: sealWidth, height: sealHeight };
  return (
    <FlexWidget
      style={{ ...FILL, alignItems, padding: Math.max(SPACE.m, width * INSCRIPTION_MARGIN) }}
    >
      <FlexWidget style={{ alignItems: 'center' }}>
        <SerifColumn text={paintingOf(paintingId).title.chinese} color={color} size={glyphSize} />
        <Picture paintingId={paintingId} layer={sharedLayer('seal')} box={sealBox} />
      </FlexWidget>
    </FlexWidget>
  );
}
