import type { Random } from '@mistleaf/almanac/chance/random';

import { blotsAt } from '../../ink/blots';
import { blur } from '../../ink/blur';
import { stroke } from '../../ink/brush';
import type { Deposit } from '../../ink/deposit';
import { noise, noiseSeed } from '../../ink/noise';
import { clamp, smooth } from '../../ink/numbers';
import { thirst } from '../../ink/paper';
import { eachPixel, newPlate, type Plate, plateOf } from '../../ink/plate';
import { bleed, puddles } from '../../ink/wash';
import { PART } from './block';
import { fallLine, onCrag, scatterSpots, type Spot } from './gestures';
import type { Plan } from './plan';

/** In pixels, at a scale of 1. */
const BRUSH_WIDTHS = [46, 26, 13];

/** On raw paper the rim of a stroke resists later ones by this share, and stays as a pale seam. */
const RIM_RESISTANCE = 0.6;
/** Square pixels of rock for each chance of a splash, at a scale of 1. */
const AREA_PER_SPLASH = 480;
/** The density at which splashes saturate. */
const DEEPEST_SPLASH = 2.3;

/** Half the tone is puddled. Wet strokes, large to small, each make up what is still lacking. */
export function layWash(random: Random, plan: Plan): Plate {
  const { rock, relief, tone, scale } = plan;
  const wash = puddles(random, tone, relief.box, { levels: [0.08, 0.25, 0.55, 1, 1.6] });
  eachPixel(relief.box, (index) => {
    wash[index] *= 0.5;
  });
  const rims = newPlate();
  const lack = ({ index }: Spot): number => tone[index] - wash[index];

  for (const width of BRUSH_WIDTHS.map((usual) => usual * scale)) {
    for (const spot of scatterSpots(random, plan, width * width, (at) =>
      smooth(0.02, 0.2, lack(at)),
    )) {
      const lay = onCrag(random, plan, spot.index, wash);
      const resisted: Deposit = (index, amount, inset = Infinity) => {
        lay(index, Math.min(amount, tone[index] * 1.2 + 0.02) * (1 - rims[index]));
        if (inset < 0.8) rims[index] = RIM_RESISTANCE;
      };
      const length = width * random.between(1.6, 2 + rock.tall);
      const path = fallLine(random, plan, spot, { length, skew: random.spread(0.2), lead: 0.35 });
      stroke(random, resisted, path, {
        width: width * random.between(0.7, 1.2),
        ink: lack(spot) * random.between(0.5, 1.1),
        wet: random.between(0.6, 2),
        side: clamp(random.spread(0.7), -1, 1),
        dry: random.between(0, 0.42),
        pulse: 0.55,
      });
    }
  }
  bleed(random, wash, relief.box, { radius: 4, dampness: rock.dampness });
  return wash;
}

function splashOdds({ rock, relief, seen, quiet }: Plan, seed: number, spot: Spot): number {
  const { x, y, index } = spot;
  const ledge = 0.55 * (1 - relief.descent[index]) ** 2 + 0.25 * relief.up[index];
  const wanted = blotsAt(rock.splashes ?? [], x, y) + 0.6 * noise(x / 95 + seed, y / 75) + ledge;
  return seen[index] ** 2 * (1 - quiet[index]) * smooth(0.55, 1.1, wanted);
}

/** A brimming brush slapped on the ledges. It ignores the drawing, which hides the carving. */
export function laySplashes(random: Random, plan: Plan): Plate {
  const { rock, relief, scale } = plan;
  const splashes = newPlate();
  if (rock.splashed === 0) return splashes;
  const seed = noiseSeed(random, 99);
  const margin = blur(relief.cover, relief.box, 7);
  const nearRock: Deposit = (index, amount) => {
    if (relief.crag[index] === PART.terrace) return;
    splashes[index] += amount * smooth(0.12, 0.22, margin[index] * (1 + 0.5 * thirst[index]));
  };

  const area = (AREA_PER_SPLASH * scale * scale) / rock.splashed;
  for (const spot of scatterSpots(random, plan, area, (at) => splashOdds(plan, seed, at))) {
    const run = { length: random.between(22, 75) * scale, skew: random.spread(0.7) };
    stroke(random, nearRock, fallLine(random, plan, spot, run), {
      width: random.between(14, 42) * scale,
      ink: random.between(0.15, 0.7),
      wet: random.between(1, 3),
      side: clamp(random.spread(0.8), -1, 1),
      dry: random.between(0, 0.45),
      pulse: 0.6,
    });
  }
  const runs = plateOf(relief.box, (index) => splashes[index]);
  bleed(random, runs, relief.box, { radius: 11, dampness: 2 });
  eachPixel(relief.box, (index) => {
    const pooled = splashes[index] * 0.6 + runs[index] * 0.6;
    splashes[index] = pooled && DEEPEST_SPLASH * Math.tanh(pooled / DEEPEST_SPLASH);
  });
  return splashes;
}
