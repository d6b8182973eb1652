import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, together, veiled } from '../../ink/deposit';
import { near, type Point, pointBetween } from '../../ink/geometry';
import { inkOn, landOn } from '../../ink/marks';
import { fractal, noise } from '../../ink/noise';
import { mix, smooth, times } from '../../ink/numbers';
import { curve, type Path, pointAlong } from '../../ink/path';
import { boxAround, softPlateOf, WIDTH } from '../../ink/plate';
import { fillShape } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { drawInBreaths } from '../brushwork';
import { bottomOf, insideBy, topOf } from '../outline';
import { dotMoss } from '../scrub';
import { type Touch, touchAt } from '../touch';
import { cropOn, drawSeedling } from './crops';

/** Level paddies between low dykes, dwindling into the distance. */
export interface Fields extends ElementBase<'fields'> {
  /** Closed. The plots fade away towards it. */
  outline: Path;
  /** The width of one of the nearest plots, in pixels. */
  plotWidth: number;
  ink?: number;
}

/** Its far and near edges, each running rightward, and its size against the nearest plots. */
interface Plot {
  back: Path;
  front: Path;
  size: number;
}

/** A plot's height on the page over its width. */
const FORESHORTENING = 0.24;
const FURTHEST_SIZE = 0.4;

/** In pixels. */
const FADING_EDGE = 70;

function edgeOf(from: number, to: number, level: number, sway: number): Point[] {
  return times(9, (step) => {
    const x = mix(from, to, step / 8);
    return {
      x,
      y: level + sway * (noise(x / 420, level / 260) + 0.3 * noise(x / 150, level / 45)),
    };
  });
}

function layOutPlots(random: Random, { outline, plotWidth }: Fields): Plot[] {
  const [top, bottom] = [topOf(outline), bottomOf(outline)];
  const sway = plotWidth * 0.1;
  const plots: Plot[] = [];
  for (let level = top; level < bottom;) {
    const size = mix(FURTHEST_SIZE, 1, (level - top) / (bottom - top));
    const depth = plotWidth * FORESHORTENING * size ** 1.5 * random.between(0.7, 1.3);
    const splayed = (x: number): number => x + depth * (x / WIDTH - 1.2) * 2;
    for (let left = -random.between(0, plotWidth); left < WIDTH;) {
      const right = left + plotWidth * size * random.between(0.7, 2.4);
      const back = edgeOf(left, right, level, sway);
      const front = edgeOf(splayed(left), splayed(right), level + depth, sway);
      if (insideBy(outline, (left + right) / 2, level + depth / 2) > -plotWidth / 3)
        plots.push({ back, front, size });
      left = right;
    }
    level += depth;
  }
  return plots;
}

function plantSeedlings(random: Random, pen: Deposit, { back, front }: Plot, touch: Touch): void {
  for (const row of [0.35, 0.6, 0.85]) {
    for (let along = 0.08; along < 0.95; along += random.between(0.04, 0.09)) {
      const foot = near(
        random,
        pointBetween(pointAlong(back, along), pointAlong(front, along), row),
        1,
      );
      drawSeedling(random, pen, foot, touch);
    }
  }
}

export function paintFields(sheet: Sheet, fields: Fields, random: Random): void {
  const plots = layOutPlots(random, fields);
  const nearest = touchAt(fields);
  const veil = softPlateOf(boxAround(fields.outline, 40), (x, y) =>
    smooth(0, FADING_EDGE, insideBy(fields.outline, x, y) * (1 + fractal(x / 260, y / 70))),
  );
  for (const { back, front } of plots) {
    fillShape(veiled(together(landOn(sheet), cropOn(sheet, random)), veil), [
      ...back,
      ...front.toReversed(),
    ]);
  }
  const pen = veiled(inkOn(sheet, 0.7), veil);
  for (const plot of plots) {
    const [ink, scale] = [nearest.ink * plot.size, nearest.scale * Math.sqrt(plot.size)];
    const bend = near(random, pointBetween(plot.back[0], plot.front[0], 0.5), 7 * scale, 0);
    for (const dyke of [plot.front, curve([plot.back[0], bend, plot.front[0]])]) {
      stroke(random, pen, dyke, {
        width: 13 * scale,
        ink: random.between(0.15, 0.55) * ink,
        wet: 1.2,
        dry: 0.35,
        pulse: 0.8,
      });
      drawInBreaths(random, pen, dyke, { width: 3.2 * scale, ink: 1.2 * ink, dry: 0.36 });
    }
    dotMoss(random, pen, plot.front[0], {
      size: 5.5 * scale,
      ink: 1.6 * ink,
      count: random.between(0, 8),
    });
    if (random.chance(0.4 * plot.size)) plantSeedlings(random, pen, plot, { ink, scale });
  }
}
