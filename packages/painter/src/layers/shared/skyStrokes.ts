import { randomStream } from '@mistleaf/almanac/chance/random';
import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { stroke } from '../../ink/brush';
import { into } from '../../ink/deposit';
import { near, toward } from '../../ink/geometry';
import { smooth, times } from '../../ink/numbers';
import { pulp } from '../../ink/paper';
import { curve } from '../../ink/path';
import { HEIGHT, newPlate, plateOf, WIDTH } from '../../ink/plate';
import { cornerOf, type Picture, stencilOf } from '../picture';

const SKY = cornerOf({ width: WIDTH, height: HEIGHT / 2 });
const STROKE_COUNT = 26;

/** The bristle marks and tide lines of a broad brush, which a soft wash is too small to carry. */
export function skyStrokesPicture(): Picture {
  const random = randomStream('sky strokes');
  const wash = newPlate();
  times(STROKE_COUNT, (turn) => {
    const from = { x: random.between(-500, WIDTH - 300), y: (SKY.bottom * turn) / STROKE_COUNT };
    const heading = random.between(-0.1, -0.02);
    const length = random.between(600, 1200);
    const belly = near(random, toward(from, heading, length / 2), 20);
    stroke(random, into(wash), curve([from, belly, toward(from, heading, length)]), {
      width: random.between(60, 170),
      ink: random.between(0.03, 0.07),
      wet: 4,
      side: random.sign() * 0.9,
      runOut: random.between(0.3, 0.9),
      pulse: 0.6,
    });
  });
  const cover = plateOf(
    SKY,
    (index, _, y) => wash[index] * (1 + 0.2 * pulp[index]) * smooth(SKY.bottom, SKY.bottom / 2, y),
  );
  return stencilOf(cover, SKY, PALETTE.night);
}
