import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { type Coat, newCoat, ontoCoat } from '../ink/color';
import { distanceBetween } from '../ink/geometry';
import { smooth } from '../ink/numbers';
import { pulp, thirst } from '../ink/paper';
import { through } from '../ink/path';
import { eachPixel } from '../ink/plate';
import { cornerOf } from '../layers/picture';
import { paintScene } from '../scenes/paintScene';
import type { SceneElement } from '../scenes/scene';

/** In pixels. */
export const EMBLEM_SIZE = 1024;
export const EMBLEM_BOX = cornerOf({ width: EMBLEM_SIZE, height: EMBLEM_SIZE });

const RADIUS = EMBLEM_SIZE / 2;
const SUN = { x: 745, y: 270, radius: 80, ink: 1.5 };

const PEAKS: SceneElement[] = [
  {
    kind: 'farRange',
    name: 'far peak',
    distance: 0.9,
    ink: 0.42,
    ridge: through('560,840 690,560 765,470 815,560 860,590 965,840'),
  },
  {
    kind: 'rock',
    name: 'peak',
    variant: 4,
    distance: 0.3,
    hand: 'axeCut',
    ink: 1.2,
    wash: 1.3,
    bushes: 0,
    outline: through('20,980 150,640 270,390 400,160 470,270 540,430 610,500 720,690 880,980'),
    splashes: [{ x: 400, y: 360, radiusX: 200, radiusY: 260, strength: 0.7 }],
    fade: { from: 560, to: 920 },
  },
];

/** The app's emblem, within a circle: one ink peak fading into mist, under a cinnabar sun. */
export function paintEmblem(): Coat {
  const { ink } = paintScene({ name: 'emblem', elements: PEAKS });
  const coat = newCoat();
  const [black, red] = [ontoCoat(coat, PALETTE.ink), ontoCoat(coat, PALETTE.cinnabar)];
  eachPixel(EMBLEM_BOX, (index, x, y) => {
    const inSun = SUN.radius - distanceBetween(SUN, { x, y }) + thirst[index];
    red(index, SUN.ink * smooth(-1, 1, inSun) * (1 + 0.15 * pulp[index]));
    const fromCenter = Math.hypot(x - RADIUS, y - RADIUS);
    black(index, 0.75 * ink[index] * smooth(RADIUS, RADIUS * 0.8, fromCenter));
  });
  return coat;
}
