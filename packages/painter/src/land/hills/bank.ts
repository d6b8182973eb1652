import type { Random } from '@mistleaf/almanac/chance/random';

import { type Mist, mistVeil } from '../../ink/mist';
import { mix } from '../../ink/numbers';
import { endsOf, type Path, pointAlong } from '../../ink/path';
import { boxAround, indexAt } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import type { ElementBase } from '../../scenes/element';
import { layShallows } from '../../water/shallows';
import { paintBush } from '../scrub';
import { type Inked, type Touch, touchAt } from '../touch';
import { type FoldStyle, paintFold } from './fold';
import { type GrainName, GRAINS } from './grains';
import { humpRidge, type Lobe, type Place, pointOnLobe } from './lobe';

/** A bank, a slope or a low hill, drawn in line. It stands in water unless it fades into mist. */
export interface Bank extends ElementBase<'bank'>, Mist, Inked {
  /** From its left foot, over the top, to its right foot. The shore runs between the feet. */
  ridge: Path;
  grain: GrainName;
  /** How many lesser folds grow out of it. */
  folds?: number;
  /** Amounts, where 1 is usual. */
  moss?: number;
  bushes?: number;
}

/** Stepping by this share spreads the folds without ranking them. */
const GOLDEN_STEP = 0.618;

function lesserRidge(random: Random, parent: Lobe, place: Place, style: FoldStyle): Path {
  const summit = pointOnLobe(parent, place);
  const room = Math.max(20, pointOnLobe(parent, { ...place, down: 1 }).y - summit.y);
  const share = 0.3 + 0.5 * random.between(0, 1) ** 1.6;
  const { blunt } = GRAINS[style.grain];
  const height = style.grounded
    ? room + (4 + 34 * place.down) * style.scale
    : Math.min(room, parent.height * share * 1.3);
  const width = Math.min(parent.width, Math.max(height * mix(6, 1.8, blunt), parent.width * share));
  const skew = (style.open === 0 ? 1 : -1) * random.between(0.1, 0.45);
  return humpRidge(random, { summit, width, height, blunt, skew });
}

function plantBushes(
  sheet: Sheet,
  random: Random,
  lobe: Lobe,
  style: FoldStyle,
  amount: number,
): void {
  for (let clumps = (amount * lobe.width) / 330; random.chance(clumps); clumps--) {
    const share = random.between(0.2, 0.8);
    for (let count = random.between(1, 4); count > 0; count--) {
      const { x, y } = pointAlong(
        lobe.ridge,
        share + random.spread((6 * style.scale) / lobe.ridge.length),
      );
      const ink = Math.sqrt(style.ink) * (style.veil?.[indexAt(x, y)] ?? 1);
      paintBush(
        sheet,
        random,
        { x, y: y + 3 },
        { size: random.between(20, 38) * style.scale, ink },
      );
    }
  }
}

function standInWater(sheet: Sheet, random: Random, ridge: Path, { ink, scale }: Touch): void {
  const [first, last] = endsOf(ridge);
  const reach = 130 * scale;
  layShallows(sheet, random, {
    from: first.x - reach,
    to: last.x + reach,
    y: Math.min(first.y, last.y) + 4,
    depth: 52 * scale,
    ink: 0.14 * ink,
  });
}

/** A fold that grows out of its parent, and melts into it on the side nearer the summit. */
function paintLesserFold(
  sheet: Sheet,
  random: Random,
  parent: Lobe,
  place: Place,
  style: FoldStyle,
): Lobe {
  const outward = pointOnLobe(parent, place).x - parent.flanks[0][0].x;
  const ink = style.ink * random.between(0.8, 1.2);
  const lesser: FoldStyle = { ...style, ink, open: outward > 0 ? 0 : 1 };
  return paintFold(sheet, random, lesserRidge(random, parent, place, lesser), lesser);
}

export function paintBank(sheet: Sheet, bank: Bank, random: Random): void {
  const { ridge, grain, folds = 3, moss = 1.4, bushes = 1 } = bank;
  const veil = mistVeil(random, boxAround(ridge, 200), bank);
  const style = { ...touchAt(bank), grain, moss, veil, grounded: !bank.fade };
  if (style.grounded) standInWater(sheet, random.fork('shallows'), ridge, style);
  const parent = paintFold(sheet, random, ridge, style);
  plantBushes(sheet, random.fork('bushes'), parent, style, bushes);
  const start = random.between(0, 1);
  for (let fold = 0; fold < folds; fold++) {
    const own = random.fork(fold);
    const across = mix(0.12, 0.88, (start + fold * GOLDEN_STEP) % 1);
    const down = mix(0.12, 0.72, (fold + own.between(0, 1)) / folds);
    const lobe = paintLesserFold(sheet, own, parent, { across, down }, style);
    plantBushes(sheet, own, lobe, style, bushes * 0.6);
  }
}
