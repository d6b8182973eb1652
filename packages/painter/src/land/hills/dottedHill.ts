import type { Deposit } from '../../ink/deposit';
import { near, type Point } from '../../ink/geometry';
import { foliageOn, inkOn } from '../../ink/marks';
import { noise } from '../../ink/noise';
import { smooth, times } from '../../ink/numbers';
import { type Path, pointAlong, resample, roughen } from '../../ink/path';
import { indexAt, WIDTH } from '../../ink/plate';
import type { Random } from '../../ink/random';
import { fillShape } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import { dab } from '../../ink/touches';
import { soak } from '../../ink/wash';
import type { ElementBase } from '../../scenes/element';
import { scrubColors } from '../scrub';
import { type Touch, touchAt } from '../touch';
import { type BonelessHill, raise, type Raised } from './boneless';
import { type Lobe, runDown } from './lobe';

/** The Mi family's hill: a pale wet cone under coats of level dots. */
export interface DottedHill extends ElementBase<'dottedHill'>, BonelessHill {}

/**
 * Each coat is smaller, darker, drier and closer to the spurs. `size`, `scatter` and `radius` are
 * in pixels, `area` is square pixels of hill for each dot, and `reach` is a share of each spur.
 */
const COATS = [
  {
    size: 26,
    ink: 0.13,
    scatter: 38,
    reach: 0.9,
    area: 800,
    radius: 7,
    dampness: 0.72,
    underSnow: 0.1,
  },
  {
    size: 16,
    ink: 0.32,
    scatter: 28,
    reach: 0.75,
    area: 600,
    radius: 3,
    dampness: 0.6,
    underSnow: 0.2,
  },
  {
    size: 11,
    ink: 0.8,
    scatter: 10,
    reach: 0.55,
    area: 1200,
    radius: 2,
    dampness: 0.46,
    underSnow: 0.7,
  },
];

/** Square pixels of hill for each drift of trees in the season's colour. */
const AREA_PER_DRIFT = 28_000;

function spursOf(random: Random, lobe: Lobe): Path[] {
  const inner = times(3, (spur) => {
    const run = runDown(
      lobe,
      { across: (spur + random.between(0.2, 0.8)) / 3, down: 0 },
      lobe.height,
      random.spread(0.35),
    );
    return resample(roughen(random, resample(run, 130), { amount: 0.4, grain: 50 }), 4);
  });
  return [...lobe.flanks, ...inner];
}

/** A dot is weighted by the hill but never clipped to it: dots must break the skyline. */
function layDot(
  random: Random,
  deposit: Deposit,
  { body }: Raised,
  { x, y }: Point,
  touch: { size: number; ink: number },
): void {
  const weight = body[indexAt(x, y + 3)];
  if (weight === 0) return;
  const width = touch.size * random.between(0.55, 1.25);
  dab(
    random,
    deposit,
    { x, y: y + width * 0.3 },
    {
      angle: random.spread(0.1),
      length: width * random.between(1.5, 2.9),
      width,
      ink: weight * touch.ink * random.between(0.55, 1.35),
      wet: 1.2,
      side: 0.25,
    },
  );
}

/** Woods in the season's colour, dropped into the hill while it is wet. */
function dropColor(
  sheet: Sheet,
  random: Random,
  raised: Raised,
  center: Point,
  { ink, scale }: Touch,
): void {
  soak(foliageOn(sheet, scrubColors(random, center)), { radius: 3, dampness: 0.6 }, (wet) => {
    for (let count = random.between(10, 28); count > 0; count--) {
      layDot(random, wet, raised, near(random, center, 24, 12), {
        size: 8 * scale,
        ink: 0.34 * ink,
      });
    }
  });
}

export function paintDottedHill(sheet: Sheet, hill: DottedHill, random: Random): void {
  const touch = touchAt(hill);
  const { ink, scale } = touch;
  const raised = raise(sheet, random, hill, 0.13);
  const { lobe, body } = raised;
  const spurs = spursOf(random, lobe);
  const area = (lobe.width * lobe.height) / scale ** 2;

  soak(inkOn(sheet, 0.1), { radius: 6, dampness: 0.55 }, (wet) => {
    fillShape((index) => {
      const summit = smooth(lobe.height * 0.8, 0, index / WIDTH - lobe.top);
      wet(index, ink * body[index] * (0.1 + 0.24 * summit));
    }, lobe.ridge);
  });
  for (const coat of COATS) {
    soak(inkOn(sheet, coat.underSnow), coat, (wet) => {
      for (let count = area / coat.area; count > 0; count--) {
        const onSpur = pointAlong(random.pick(spurs), random.between(0, coat.reach));
        const place = near(random, onSpur, coat.scatter, coat.scatter * 0.7);
        const load = 1 + noise(place.x / 110, place.y / 90);
        layDot(random, wet, raised, place, { size: coat.size * scale, ink: coat.ink * ink * load });
      }
    });
  }
  for (let drifts = area / AREA_PER_DRIFT; drifts > 0; drifts--) {
    dropColor(
      sheet,
      random,
      raised,
      pointAlong(random.pick(spurs), random.between(0.25, 0.7)),
      touch,
    );
  }
}
