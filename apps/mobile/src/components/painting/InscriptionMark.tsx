import { inscriptionFor } from '@mistleaf/almanac/paintings/inscriptionFor';
import { INSCRIPTION_MARGIN } from '@mistleaf/almanac/paintings/layer';
import type { Look } from '@mistleaf/almanac/paintings/look';
import type { ReactElement } from 'react';

import { LayerStack } from './LayerStack';

interface Props {
  paintingId: number;
  look: Look;
  viewWidth: number;
}

/** The title and seal, in a top corner of the view. */
export function InscriptionMark({ paintingId, look, viewWidth }: Props): ReactElement {
  const inscription = inscriptionFor(paintingId, look);
  const margin = INSCRIPTION_MARGIN * viewWidth;
  const width = inscription.width * viewWidth;
  const left = inscription.side === 'left' ? margin : viewWidth - margin - width;
  const box = { left, top: margin, width, height: inscription.height * viewWidth };
  return <LayerStack paintingId={paintingId} layers={inscription.layers} box={box} />;
}
