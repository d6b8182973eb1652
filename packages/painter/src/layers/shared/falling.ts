import { type Random, randomStream } from '@mistleaf/almanac/chance/random';
import { PALETTE } from '@mistleaf/almanac/paintings/palette';

import { blur } from '../../ink/blur';
import { stroke } from '../../ink/brush';
import { type Deposit, into } from '../../ink/deposit';
import { DOWN, type Point, toward } from '../../ink/geometry';
import { mix, smooth, times } from '../../ink/numbers';
import { anyPointIn, HEIGHT, newPlate, PAGE, type Plate } from '../../ink/plate';
import { dot } from '../../ink/touches';
import { type Picture, stencilOf } from '../picture';
import { SOFT, softOf } from '../soft';

/** One sheet of drops or flakes. */
interface Shower {
  count: number;
  /** The width of the largest, in pixels. */
  size: number;
  ink: number;
}

export const SHOWERS = {
  rainFar: { count: 900, size: 2.4, ink: 0.2 },
  rainNear: { count: 170, size: 3.8, ink: 0.34 },
  rainSmall: { count: 380, size: 4.6, ink: 0.3 },
  snowFar: { count: 1100, size: 6, ink: 0.85 },
  snowNear: { count: 170, size: 13, ink: 1 },
  snowSmall: { count: 520, size: 13, ink: 1 },
} satisfies Record<string, Shower>;

/** The sheets travel straight down, so the rain may lean only a little. */
const RAIN_HEADING = DOWN + 0.13;
const STREAK_LENGTH_PER_WIDTH = 62;
const SQUALL_STROKES = 70;

type Mark = (random: Random, deposit: Deposit, place: Point) => void;

/** Makes each mark a page above and below as well, so that the sheet repeats without a seam. */
function scatterEndlessly(count: number, mark: Mark): Plate {
  const random = randomStream(`fall of ${count}`);
  const plate = newPlate();
  times(count, (turn) => {
    const { x, y } = anyPointIn(random, PAGE);
    for (const offset of [-HEIGHT, 0, HEIGHT]) {
      mark(random.fork(turn), into(plate), { x, y: y + offset });
    }
  });
  return plate;
}

export function rainPicture({ count, size, ink }: Shower): Picture {
  const streaks = scatterEndlessly(count, (random, deposit, from) => {
    const width = size * random.between(0.55, 1);
    const length = width * STREAK_LENGTH_PER_WIDTH * random.between(0.6, 1.3);
    const to = toward(from, RAIN_HEADING + random.spread(0.012), length);
    stroke(random, deposit, [to, from], { width, ink: ink * random.between(0.4, 1), dry: 0.25 });
  });
  return stencilOf(streaks, PAGE, PALETTE.overcast);
}

/** White flicked from the brush. */
export function snowfallPicture({ count, size, ink }: Shower): Picture {
  const flakes = scatterEndlessly(count, (random, deposit, center) =>
    dot(random, deposit, center, {
      size: size * mix(0.4, 1, random.between(0, 1) ** 2),
      ink: ink * random.between(0.55, 1),
      angle: random.between(0, Math.PI),
      wet: size / 9,
      stretch: 1.2,
    }),
  );
  return stencilOf(flakes, PAGE, PALETTE.snow);
}

/** Curtains of far rain, pulled down from the sky with a broad wet brush. */
export function squallPicture(): Picture {
  const random = randomStream('squall');
  const plate = newPlate();
  times(SQUALL_STROKES, () => {
    const from = { x: random.between(0, SOFT.right + 80), y: random.between(-160, 140) };
    const to = toward(from, RAIN_HEADING + 0.08, random.between(200, 380));
    stroke(random, into(plate), [from, to], {
      width: random.between(10, 38),
      ink: random.between(0.02, 0.06),
      dry: 0.45,
    });
  });
  const wet = blur(plate, SOFT, 1);
  const cover = softOf((index, _, y) => wet[index] * smooth(HEIGHT * 0.8, HEIGHT * 0.2, y));
  return stencilOf(cover, SOFT, PALETTE.overcast);
}
