import { type Deposit, into } from '../../ink/deposit';
import { accentOn, bodyOn, inkOn, lampOn, landOn, snowOn } from '../../ink/marks';
import { fractal, fractalSeed, noise } from '../../ink/noise';
import { clamp, mix, smooth } from '../../ink/numbers';
import { tooth } from '../../ink/paper';
import { type Path, shift } from '../../ink/path';
import { boxAround, wholePointOf } from '../../ink/plate';
import { fillShape } from '../../ink/shape';
import { soak } from '../../ink/wash';
import type { Patch } from './drawing';
import type { Hand } from './hand';
import { pathOf } from './trace';
import { ROBES, type Wash, WASHES } from './washes';

/** In units. */
const PUDDLE_SIZE = 30;
const SNOW_DEPTH = 2;
/** How far colour misses its outline, in units. */
const SPILL = 0.45;
/** A wash creeps by this share of its shape's height, within limits in pixels. */
const CREEP = { share: 0.05, least: 1, most: 4 };

/** One pass of ink or colour over a shape. */
interface Flood {
  top: number;
  foot?: number;
  bare?: number;
  run?: number;
}

/** Floods a shape unevenly: it dries in puddles, skips some paper and creeps past its edge. */
function flood(
  hand: Hand,
  deposit: Deposit,
  outline: Path,
  { top, foot = top, bare, run = 0 }: Flood,
): void {
  if (top + foot === 0) return;
  const box = boxAround(outline);
  const seed = fractalSeed(hand.random);
  const puddle = PUDDLE_SIZE * Math.max(1, hand.scale);
  const creep = clamp((box.bottom - box.top) * CREEP.share, CREEP.least, CREEP.most);
  const radius = Math.round(Math.max(creep, run * hand.scale));

  function loadAt(index: number): number {
    const { x, y } = wholePointOf(index);
    const pooling = fractal(x / puddle + seed, y / puddle + seed);
    const streak = 0.5 + 0.6 * pooling + 0.16 * noise(x / 5 + y / 16, y / 34) + 0.1 * tooth[index];
    const touched = bare ? mix(0.12, 1, smooth(bare - 0.07, bare + 0.07, streak)) : 1;
    const pooled = Math.max(0, 0.85 + 0.7 * pooling + 0.3 * smooth(0.05, 0.15, pooling));
    return touched * pooled * hand.tone * mix(top, foot, smooth(box.top, box.bottom, y));
  }

  soak(deposit, { radius, dampness: 0.45 }, (wet) =>
    fillShape((index, cover) => wet(index, cover * loadAt(index)), outline),
  );
}

/** Fades a deposit raggedly over the lowest third of a shape. */
function lostAtFoot(deposit: Deposit, outline: Path): Deposit {
  const { top, bottom } = boxAround(outline);
  return (index, amount) => {
    const { x, y } = wholePointOf(index);
    const above = ((bottom - y) / (bottom - top)) * (1 + fractal(x / 40, y / 40));
    deposit(index, amount * smooth(0, 1 / 3, above));
  };
}

export function layPatch(hand: Hand, patch: Patch): void {
  const { sheet, random, scale } = hand;
  const wash: Wash = patch.wash === 'robe' ? ROBES[hand.robe] : WASHES[patch.wash];
  const { ink = 0, inkAtFoot, inkInSnow = 0, ochre = 0, indigo = 0, pigment, bare } = wash;
  const outline = pathOf(patch.shape).map(hand.place);
  const spilt = shift(outline, random.spread(SPILL * scale), random.spread(SPILL * scale));
  const rooted = (deposit: Deposit): Deposit =>
    wash.sinksIntoLand ? lostAtFoot(deposit, outline) : deposit;

  if (!wash.sheer) fillShape(rooted(wash.footing ? landOn(sheet) : bodyOn(sheet)), outline);
  if (pigment) flood(hand, accentOn(sheet, pigment.color), spilt, { top: pigment.amount, bare });
  flood(hand, rooted(into(sheet.ochre)), spilt, { top: ochre, bare });
  flood(hand, rooted(into(sheet.indigo)), spilt, { top: indigo });
  flood(hand, rooted(inkOn(sheet, wash.holdsSnow ? 0 : 1)), outline, {
    top: ink,
    foot: inkAtFoot,
    bare,
    run: wash.run,
  });
  flood(hand, into(sheet.snowInk), outline, { top: inkInSnow, foot: inkInSnow / 3 });
  if (wash.holdsSnow) fillShape(snowOn(sheet), shift(outline, 0, -SNOW_DEPTH * scale));
  if (wash.litAtNight) fillShape(lampOn(sheet), outline);
}
