import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, veiled } from '../../ink/deposit';
import { near } from '../../ink/geometry';
import { inkOn } from '../../ink/marks';
import { pointAlong, roughen } from '../../ink/path';
import { indexAt } from '../../ink/plate';
import { PRESSURE } from '../../ink/pressure';
import { fillShape } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import { axeCut, dab } from '../../ink/touches';
import { soak } from '../../ink/wash';
import type { ElementBase } from '../../scenes/element';
import { drawInBreaths } from '../brushwork';
import { dotMoss, paintBush } from '../scrub';
import { type Touch, touchAt } from '../touch';
import { type BonelessHill, inkBetweenDrifts, type RaisedHill, raiseHill } from './boneless';
import { type Lobe, pointOnLobe, runDown, shadedPlace } from './lobe';

/** A tower in a dozen sweeps of a loaded brush, with dense ink dropped in while it is wet. */
export interface WetPeak extends ElementBase<'wetPeak'>, BonelessHill {}

/** Pixels of the peak's width for each sweep. */
const SWEEP_SPACING = 22;

function sweep(random: Random, wet: Deposit, lobe: Lobe, ink: number): void {
  fillShape(wet, lobe.ridge, 0.12 * ink);
  for (let across = 0; across <= 1; across += SWEEP_SPACING / lobe.width) {
    const down = random.chance(0.55) ? 0 : random.between(0, 0.5);
    const path = runDown(
      lobe,
      { across, down },
      lobe.height * random.between(0.3, 0.8),
      random.spread(0.1),
    );
    stroke(random, wet, path, {
      width: random.between(35, 85),
      ink: ink * random.between(0.1, 0.38),
      pressure: PRESSURE.nail,
      side: random.chance(0.7) ? 0.9 : -0.9,
      wet: 2,
      runOut: random.between(0.3, 0.9),
      pulse: 0.5,
    });
  }
}

function dropInk(random: Random, wet: Deposit, lobe: Lobe, ink: number): void {
  for (let drops = (lobe.width * lobe.height) / 13_000; drops > 0; drops--) {
    const center = pointOnLobe(lobe, {
      ...shadedPlace(random, 1),
      down: 0.7 * random.between(0, 1) ** 1.8,
    });
    for (let count = random.between(4, 10); count > 0; count--) {
      dab(random, wet, near(random, center, 12, 24), {
        angle: 0.9 + random.spread(0.5),
        length: random.between(14, 40),
        width: random.between(12, 30),
        ink: ink * random.between(0.25, 0.85),
        wet: 2.5,
        side: 0.6,
      });
    }
  }
}

function crackFace(random: Random, deposit: Deposit, lobe: Lobe, ink: number): void {
  for (let count = (ink * lobe.width * lobe.height) / 3600; count > 0; count--) {
    const run = runDown(lobe, shadedPlace(random, 0.7), random.between(40, 150));
    const [tip] = run;
    const crack = roughen(random, [tip, pointAlong(run, 1)], { amount: 0.12, grain: 22 });
    if (random.chance(0.45)) {
      drawInBreaths(random, deposit, crack, { width: 4, ink: 1.3 * ink, dry: 0.36 });
    }
    axeCut(random, deposit, {
      tip,
      heel: { x: tip.x + random.between(12, 30), y: tip.y + random.between(4, 16) },
      drag: { x: random.spread(8), y: random.between(40, 110) },
      ink: ink * random.between(0.2, 0.55),
      dry: 0.4,
    });
  }
}

function growScrub(
  sheet: Sheet,
  random: Random,
  { lobe, body }: RaisedHill,
  { ink, scale }: Touch,
): void {
  const pen = inkOn(sheet, 0.6);
  for (let count = (ink * lobe.ridge.length) / 9; count > 0; count--) {
    const down = 0.65 * random.between(0, 1) ** 1.3;
    const place = random.chance(0.5)
      ? pointAlong(random.pick(lobe.flanks), down)
      : pointOnLobe(lobe, { across: random.between(0, 1), down });
    const strength = ink * body[indexAt(place.x, place.y + 8)];
    dotMoss(random, pen, place, {
      size: 7 * scale,
      ink: 1.5 * strength,
      count: random.between(4, 12),
    });
    if (random.chance(0.5)) {
      paintBush(
        sheet,
        random,
        { x: place.x, y: place.y + 10 },
        { size: 28 * scale, ink: 0.7 * strength },
      );
    }
  }
}

export function paintWetPeak(sheet: Sheet, peak: WetPeak, random: Random): void {
  const touch = touchAt(peak);
  const raised = raiseHill(sheet, random, peak, 0.17);
  const { lobe, body } = raised;
  const wash = inkBetweenDrifts(sheet, 4);
  soak(wash, { radius: 5, dampness: 0.36 }, (wet) =>
    sweep(random, veiled(wet, body), lobe, touch.ink),
  );
  soak(wash, { radius: 7, dampness: 0.52 }, (wet) =>
    dropInk(random, veiled(wet, body), lobe, touch.ink),
  );
  crackFace(random, veiled(inkOn(sheet, 0.8), body), lobe, touch.ink);
  growScrub(sheet, random, raised, touch);
}
