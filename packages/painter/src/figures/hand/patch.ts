import { type Deposit, into } from '../../ink/deposit';
import { accentOn, bodyOn, inkOn, lampOn, landOn, snowOn } from '../../ink/marks';
import { fractal } from '../../ink/noise';
import { clamp, mix, smooth } from '../../ink/numbers';
import { type Path, shift } from '../../ink/path';
import { boxAround, WIDTH } from '../../ink/plate';
import { fillShape } from '../../ink/shape';
import { soak } from '../../ink/wash';
import type { Patch } from './drawing';
import type { Hand } from './hand';
import { pathOf } from './trace';
import { ROBES, type Wash, WASHES } from './washes';

/** In units. */
const PUDDLE_SIZE = 26;
const SNOW_DEPTH = 2;
/** A wash creeps by this share of its shape's height, within limits in pixels. */
const CREEP = { share: 0.035, least: 1, most: 3 };

interface Grading {
  top: number;
  foot?: number;
}

/** Floods a shape unevenly, so that it dries in puddles and creeps past its edge. */
function flood(hand: Hand, deposit: Deposit, outline: Path, { top, foot = top }: Grading): void {
  if (top + foot === 0) return;
  const box = boxAround(outline);
  const seed = hand.random.between(0, 8);
  const puddle = PUDDLE_SIZE * Math.max(1, hand.scale);
  const radius = Math.round(clamp((box.bottom - box.top) * CREEP.share, CREEP.least, CREEP.most));
  soak(deposit, { radius, dampness: 0.45 }, (wet) =>
    fillShape((index, cover) => {
      const [x, y] = [index % WIDTH, Math.floor(index / WIDTH)];
      const pooling = fractal(x / puddle + seed, y / puddle + seed);
      const load = 0.8 + 0.5 * pooling + 0.4 * smooth(-0.06, 0.06, pooling);
      wet(index, cover * load * hand.tone * mix(top, foot, smooth(box.top, box.bottom, y)));
    }, outline),
  );
}

export function layPatch(hand: Hand, patch: Patch): void {
  const { sheet } = hand;
  const wash: Wash = patch.wash === 'robe' ? ROBES[hand.robe] : WASHES[patch.wash];
  const { ink = 0, inkAtFoot, ochre = 0, indigo = 0, pigment } = wash;
  const outline = pathOf(patch.shape).map(hand.place);

  if (!wash.sheer) fillShape(wash.footing ? landOn(sheet) : bodyOn(sheet), outline);
  if (pigment) flood(hand, accentOn(sheet, pigment.color), outline, { top: pigment.amount });
  flood(hand, into(sheet.ochre), outline, { top: ochre });
  flood(hand, into(sheet.indigo), outline, { top: indigo });
  flood(hand, inkOn(sheet, wash.holdsSnow ? 0 : 1), outline, { top: ink, foot: inkAtFoot });
  if (wash.holdsSnow) fillShape(snowOn(sheet), shift(outline, 0, -SNOW_DEPTH * hand.scale));
  if (wash.litAtNight) fillShape(lampOn(sheet), outline);
}
