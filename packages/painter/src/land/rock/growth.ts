import type { Random } from '@mistleaf/almanac/chance/random';

import { into } from '../../ink/deposit';
import { near } from '../../ink/geometry';
import { inkOn } from '../../ink/marks';
import { noise, noiseSeed } from '../../ink/noise';
import { smooth } from '../../ink/numbers';
import { indexAt, newPlate, type Plate } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import { dot } from '../../ink/touches';
import { dotMoss, drawRidgePine, paintBush } from '../scrub';
import { PART } from './block';
import { scatterSpots, type Spot } from './gestures';
import type { Plan } from './plan';

/** 1 on a visible, dry upper edge, and 0 elsewhere. */
function footholdAt({ relief: { crag, depth }, seen, water }: Plan, { x, y, index }: Spot): number {
  const above = indexAt(x, y - 5);
  if (crag[above] === crag[index]) return 0;
  return depth[index] - depth[above] > 12 ? smooth(0.3, 0.75, seen[index] - water[above]) : 0;
}

function isSkyline({ relief }: Plan, { x, y }: Spot): boolean {
  return relief.crag[indexAt(x, y - 20)] === PART.air;
}

/** Growth comes in patches, and likes the summits. */
function fertilityAt(plan: Plan, spot: Spot): number {
  return smooth(-0.15, 0.4, noise(spot.x / 130, spot.y / 130) + (isSkyline(plan, spot) ? 0.3 : 0));
}

export function layMoss(random: Random, plan: Plan): Plate {
  const plate = newPlate();
  const size = 2 + plan.rock.line * 0.8;
  const odds = (spot: Spot): number => footholdAt(plan, spot) * (0.1 + fertilityAt(plan, spot));
  for (const spot of scatterSpots(random, plan, 90 / plan.rock.moss, odds)) {
    const lush = fertilityAt(plan, spot);
    if (random.chance(lush)) {
      const blot = { size: size * random.between(2.5, 5), ink: random.between(0.12, 0.35), wet: 3 };
      dot(random, into(plate), spot, blot);
    }
    dotMoss(random, into(plate), spot, { size, ink: 1.7, count: random.between(1, 4 + 15 * lush) });
  }
  return plate;
}

export function plantPines(sheet: Sheet, plan: Plan, random: Random): void {
  const { pines, ink } = plan.rock;
  if (pines === 0) return;
  const pen = inkOn(sheet, 0.85);
  const odds = (spot: Spot): number =>
    footholdAt(plan, spot) * fertilityAt(plan, spot) ** 2 * (isSkyline(plan, spot) ? 0.8 : 0.2);
  for (const spot of scatterSpots(random, plan, 55, odds)) {
    drawRidgePine(
      random,
      pen,
      { x: spot.x, y: spot.y + 3 },
      {
        size: pines * random.between(0.5, 1.25),
        ink: ink * plan.seen[spot.index] * random.between(0.8, 1.9),
      },
    );
  }
}

/** A thicket hides where each fall comes from. */
export function hideSources(sheet: Sheet, { rock, relief }: Plan, random: Random): void {
  for (const { course, lipWidth } of rock.falls ?? []) {
    for (let count = 3 + lipWidth / 20; count > 0; count--) {
      const foot = near(
        random,
        { x: course[0].x + random.sign() * (lipWidth * 0.5 + 12), y: course[0].y + 12 },
        10,
        7,
      );
      if (relief.crag[indexAt(foot.x, foot.y)] === PART.air) continue;
      dotMoss(random, inkOn(sheet), foot, { size: 6, ink: 1.6 * rock.ink, count: 7 });
      paintBush(sheet, random, foot, { size: random.between(18, 30), ink: rock.ink });
    }
  }
}

export function plantBushes(sheet: Sheet, plan: Plan, random: Random): void {
  const { bushes, line, ink } = plan.rock;
  const seed = noiseSeed(random);
  const odds = (spot: Spot): number =>
    footholdAt(plan, spot) * smooth(-0.2, 0.3, noise(spot.x / 120 + seed, spot.y / 120));
  for (const spot of scatterSpots(random, plan, 230 / bushes, odds)) {
    for (let count = random.between(0.5, 2); count > 0; count--) {
      const foot = near(random, { x: spot.x, y: spot.y + 6 }, 9, 4);
      if (plan.relief.crag[indexAt(foot.x, foot.y)] === PART.air) continue;
      const size = (10 + line * 4) * random.between(0.7, 1.3);
      paintBush(sheet, random, foot, { size, ink: Math.min(1, ink) * plan.seen[spot.index] });
    }
  }
}
