import path from 'node:path';

import { PALETTE } from '@mistleaf/almanac/paintings/palette';
import type { Sharp } from 'sharp';

import { EMBLEM_BOX, EMBLEM_SIZE, paintEmblem } from '../icons/emblem';
import { type Picture, pictureOfCoat, stencilOf, toSharp } from '../layers/picture';
import { PROJECT, writeAtomically } from '../shipping/assets';

/** Android may cut an icon to a circle of this share of its width. */
const SAFE_SHARE = 0.6;
/** In pixels. */
const NOTIFICATION_SIZE = 96;

function withinSafeCircle(picture: Picture): Sharp {
  const margin = Math.round((EMBLEM_SIZE * (1 - SAFE_SHARE)) / 2);
  return toSharp(picture)
    .resize(EMBLEM_SIZE - 2 * margin)
    .extend({ top: margin, left: margin, bottom: margin, right: margin, background: '#0000' });
}

const emblem = paintEmblem();
const colored = pictureOfCoat(emblem, EMBLEM_BOX);
const white = stencilOf(emblem.cover, EMBLEM_BOX, '#ffffff');
const icons = {
  icon: toSharp(colored).flatten({ background: PALETTE.paper }),
  adaptive: withinSafeCircle(colored),
  splash: withinSafeCircle(colored),
  monochrome: withinSafeCircle(white),
  notification: toSharp(white).resize(NOTIFICATION_SIZE),
};

for (const [name, image] of Object.entries(icons)) {
  const file = path.join(PROJECT, 'apps/mobile/assets/icons', `${name}.png`);
  writeAtomically(file, await image.png({ compressionLevel: 9 }).toBuffer());
}
