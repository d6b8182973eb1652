import { LAYOUTS } from './generated/layouts';
import { type Frame, type Inscription, PAINTING_SIZE } from './layer';
import { ownLayer, sharedLayer } from './layerParts';
import type { Layout } from './layout';
import type { Look } from './look';
import { PALETTE } from './palette';

/** In the painting's pixels. The seal is stamped under the title. */
export const TITLE_SIZE = { width: 100, height: 350 };
export const SEAL_SIZE = { width: 56, height: 96 };

const HEIGHT = TITLE_SIZE.height + SEAL_SIZE.height;
const TITLE_FRAME: Frame = { x: 0, y: 0, width: 1, height: TITLE_SIZE.height / HEIGHT };
const SEAL_FRAME: Frame = {
  x: (1 - SEAL_SIZE.width / TITLE_SIZE.width) / 2,
  y: TITLE_FRAME.height,
  width: SEAL_SIZE.width / TITLE_SIZE.width,
  height: SEAL_SIZE.height / HEIGHT,
};

/** The backing keeps the title readable where a short screen moves it over a hill or bright mist. */
const BY_DAY = { title: PALETTE.ink, backing: PALETTE.paper };
const BY_NIGHT = { title: PALETTE.moonlight, backing: PALETTE.night };
const BACKING_OPACITY = 0.3;

export function inscriptionOfLayout(layout: Layout, { light }: Look): Inscription {
  const colors = light === 'day' ? BY_DAY : BY_NIGHT;
  return {
    side: layout.titleSide,
    width: TITLE_SIZE.width / PAINTING_SIZE.width,
    height: HEIGHT / PAINTING_SIZE.width,
    layers: [
      ownLayer('titleBacking', {
        frame: TITLE_FRAME,
        tint: colors.backing,
        opacity: BACKING_OPACITY,
      }),
      ownLayer('title', { frame: TITLE_FRAME, tint: colors.title }),
      sharedLayer('seal', { frame: SEAL_FRAME }),
    ],
  };
}

export function inscriptionFor(paintingId: number, look: Look): Inscription {
  return inscriptionOfLayout(LAYOUTS[paintingId], look);
}
