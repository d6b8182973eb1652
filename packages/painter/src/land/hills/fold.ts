import type { Random } from '@mistleaf/almanac/chance/random';

import { stroke } from '../../ink/brush';
import { type Deposit, veiled } from '../../ink/deposit';
import type { Point } from '../../ink/geometry';
import { inkOn, landOn } from '../../ink/marks';
import { fractal, noise } from '../../ink/noise';
import { clamp, smooth } from '../../ink/numbers';
import {
  curve,
  endsOf,
  lengthOf,
  type Path,
  pointAlong,
  resample,
  roughen,
  shift,
} from '../../ink/path';
import { indexAt, newPlate, type Plate, pointOf } from '../../ink/plate';
import { fillShape } from '../../ink/shape';
import type { Sheet } from '../../ink/sheet';
import { soak } from '../../ink/wash';
import { drawInBreaths } from '../brushwork';
import { dotMoss } from '../scrub';
import type { Touch } from '../touch';
import { type GrainName, GRAINS } from './grains';
import { followForm, footAt, type Lobe, lobeOf } from './lobe';

export interface FoldStyle extends Touch {
  grain: GrainName;
  /** 1 is a usual sprinkling. */
  moss: number;
  /** Stands on a drawn waterline, instead of melting into what is below. */
  grounded: boolean;
  /** The flank, left or right, that is left undrawn and melts into the land behind. */
  open?: 0 | 1;
  /** What the mist lets through, if there is any. */
  veil?: Plate;
}

/** The fold being painted, 0 to 1. One plate is reused, since a bank has dozens of folds. */
const body = newPlate();

function penOf(sheet: Sheet, { veil }: FoldStyle, underSnow: number): Deposit {
  return veil ? veiled(inkOn(sheet, underSnow), veil) : inkOn(sheet, underSnow);
}

/** The width of the brush that washes a lobe, in pixels. */
function broadBrush({ width, height }: Lobe): number {
  return clamp(Math.min(width, height * 1.5) * 0.26, 10, 70);
}

/** Darkens the land behind an edge, so that the bare brow in front stands out against it. */
function shadeHollow(sheet: Sheet, random: Random, lobe: Lobe, style: FoldStyle): void {
  const pen = penOf(sheet, style, 0.45);
  const nearness = 1 - sheet.distance;
  const onOwnLand: Deposit = (index, amount) => {
    if (Math.abs(sheet.ground[index] - nearness) < 0.1) pen(index, amount * sheet.solid[index]);
  };
  soak(onOwnLand, { radius: 5, dampness: 0.55 }, (wet) => {
    for (let count = 2 + lobe.ridge.length / 26; count > 0; count--) {
      const from = Math.floor(random.between(0, 0.8) * lobe.ridge.length);
      stroke(random, wet, lobe.ridge.slice(from, from + random.between(25, 70)), {
        width: broadBrush(lobe) * random.between(0.7, 2),
        ink: style.ink * GRAINS[style.grain].wash * random.between(0.08, 0.28),
        wet: 2,
        dry: random.between(0, 0.5),
      });
    }
  });
}

/** Ink kept within the fold. Under snow, only its foot keeps any. */
function surfaceOf(sheet: Sheet, lobe: Lobe): Deposit {
  const pen = inkOn(sheet, 0);
  return (index, amount) => {
    if (body[index] === 0) return;
    const { x, y } = pointOf(index);
    const down = (y - lobe.top) / lobe.height + 0.5 * fractal(x / 70, y / 40);
    pen(index, amount * body[index]);
    sheet.turf[index] += 0.3 * Math.min(amount, 0.3) * body[index];
    sheet.snowInk[index] += 0.7 * amount * body[index] * smooth(0.55, 0.75, down);
  };
}

function washFace(
  random: Random,
  surface: Deposit,
  lobe: Lobe,
  foot: Path,
  style: FoldStyle,
): void {
  const { width, height } = lobe;
  const ink = style.ink * GRAINS[style.grain].wash;
  const wetFoot = {
    width: Math.min(height * 0.9, 70),
    ink: 0.36 * ink,
    wet: 2,
    pulse: 0.8,
    dry: 0.2,
  };
  soak(surface, { radius: 5, dampness: 0.48 }, (wet) => {
    fillShape(wet, [...lobe.ridge, ...foot], 0.04 * ink);
    if (style.grounded) stroke(random, wet, foot, wetFoot);
    for (let count = 2 + (width * height) / (broadBrush(lobe) * 190); count > 0; count--) {
      const length = random.between(0.2, 0.6) * Math.max(height, width * 0.6);
      stroke(random, wet, followForm(random, lobe, length), {
        width: broadBrush(lobe) * random.between(0.4, 1.4),
        ink: ink * (0.06 + 0.42 * random.between(0, 1) ** 3),
        wet: 1.8,
        side: random.spread(0.33),
        runOut: random.between(0.2, 0.7),
        pulse: 0.5,
      });
    }
  });
}

function rubFace(random: Random, surface: Deposit, lobe: Lobe, { ink, scale }: Touch): void {
  for (let count = 1 + (lobe.width * lobe.height) / 3200; count > 0; count--) {
    const path = followForm(random, lobe, random.between(40, 130) * scale);
    stroke(random, surface, path, {
      width: random.between(10, 30) * scale,
      ink: ink * random.between(0.2, 0.65),
      dry: random.between(0.7, 0.95),
      side: random.spread(0.3),
    });
  }
}

function drawEdges(sheet: Sheet, random: Random, lobe: Lobe, foot: Path, style: FoldStyle): void {
  const { ink, scale, grounded } = style;
  const pen = penOf(sheet, style, 0.7);
  const reach = grounded ? 1 : random.between(0.5, 0.8);
  for (const [side, flank] of lobe.flanks.entries()) {
    const drawn = flank.slice(
      0,
      flank.length * (side === style.open ? random.between(0.2, 0.5) : reach),
    );
    drawInBreaths(random, pen, drawn, { width: 5 * scale, ink: 1.7 * ink, dry: 0.42 });
    drawInBreaths(random, pen, shift(drawn, 0, 5 * scale), {
      width: 13 * scale,
      ink: 0.4 * ink,
      dry: 0.66,
    });
  }
  if (grounded) drawInBreaths(random, pen, foot, { width: 3 * scale, ink: 0.9 * ink, dry: 0.42 });
  for (let count = (style.moss * lengthOf(lobe.ridge)) / 200; count > 0.5; count--) {
    const { x, y } = pointAlong(random.pick(lobe.flanks), 0.7 * random.between(0, 1) ** 1.6);
    if (sheet.solid[indexAt(x, y + 6)] < 0.5) continue;
    dotMoss(
      random,
      pen,
      { x, y: y + 2 },
      { size: 6.4 * Math.sqrt(scale), ink: 2 * ink, count: random.between(3, 11) },
    );
  }
}

/** Ochre at the foot and the season's colour on the brow. */
function tint(sheet: Sheet, lobe: Lobe, style: FoldStyle, index: number): void {
  const { x, y } = pointOf(index);
  const low = smooth(0.1, 1, (y - lobe.top) / lobe.height + 0.5 * noise(x / 90, y / 60));
  const strength = body[index] * Math.min(1, Math.sqrt(style.ink));
  sheet.ochre[index] += strength * (0.02 + 0.12 * low);
  sheet.indigo[index] += strength * 0.03 * (1 - low);
  sheet.turf[index] +=
    strength * GRAINS[style.grain].turf * (0.7 - 0.6 * low) * (0.8 + fractal(x / 130, y / 50));
}

/** 1 where the fold is solid, falling to 0 where it melts away. */
function firmnessAt(lobe: Lobe, { grounded, open }: FoldStyle, { x, y }: Point): number {
  const standing = grounded ? 1 : smooth(0, lobe.height * 0.5, footAt(lobe, x) - y);
  if (open === undefined) return standing;
  const lost = lobe.flanks[open];
  return standing * smooth(pointAlong(lost, 1).x, lost[0].x, x);
}

/** One fold of land in front of what is there: hollow, wash, texture, outline, moss. */
export function paintFold(sheet: Sheet, random: Random, sketch: Path, style: FoldStyle): Lobe {
  const { texture, run, rounding } = GRAINS[style.grain];
  const broken = roughen(random, sketch, { amount: 0.11, grain: run * style.scale });
  const lobe = lobeOf(resample(curve(broken, rounding), Math.min(3, lengthOf(broken) / 12)));
  const [first, last] = endsOf(lobe.ridge);
  const belly = { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 + 8 * style.scale };
  const foot = roughen(random, [last, belly, first], { amount: 0.06, grain: 28 });
  const shape = [...lobe.ridge, ...foot];

  shadeHollow(sheet, random, lobe, style);
  const land = landOn(sheet);
  fillShape((index, cover) => {
    const standing = firmnessAt(lobe, style, pointOf(index));
    body[index] = cover * standing * (style.veil?.[index] ?? 1);
    land(index, Math.min(cover * standing, body[index] * 2));
    tint(sheet, lobe, style, index);
  }, shape);
  const surface = surfaceOf(sheet, lobe);
  washFace(random, surface, lobe, foot, style);
  rubFace(random, surface, lobe, style);
  texture(random, surface, lobe, style);
  fillShape((index) => {
    body[index] = 0;
  }, shape);
  drawEdges(sheet, random, lobe, foot, style);
  return lobe;
}
