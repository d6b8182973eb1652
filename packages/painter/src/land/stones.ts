import type { Random } from '@mistleaf/almanac/chance/random';

import { near, type Point } from '../ink/geometry';
import { farToNear } from '../ink/ground';
import { times } from '../ink/numbers';
import type { Sheet } from '../ink/sheet';
import type { ElementBase } from '../scenes/element';
import { layShallows } from '../water/shallows';
import { type FoldStyle, paintFold } from './hills/fold';
import { humpRidge } from './hills/lobe';
import { type Inked, touchAt } from './touch';

/** A host stone with smaller guests about it, standing in water or on flat ground. */
export interface Stones extends ElementBase<'stones'>, Inked {
  /** The foot of the host. */
  at: Point;
  /** The host's width, and how far the guests stray to each side, in pixels. */
  size: number;
  spread?: number;
  count: number;
}

interface Stone {
  foot: Point;
  /** In pixels. */
  width: number;
  ink: number;
}

export function paintStone(sheet: Sheet, random: Random, { foot, width, ink }: Stone): void {
  const height = width * random.between(0.34, 0.58);
  const summit = { x: foot.x, y: foot.y - height };
  layShallows(sheet, random, {
    from: foot.x - width * 1.1,
    to: foot.x + width * 1.1,
    y: foot.y + 3,
    depth: width * 0.14,
    ink: 0.13 * ink,
  });
  const scale = Math.min(1.25, 0.4 + width / 190);
  const style: FoldStyle = { grain: 'stony', ink, scale, moss: 0.9, grounded: true };
  paintFold(sheet, random, humpRidge(random, { summit, width, height, blunt: 0.75 }), style);
}

export function paintStones(sheet: Sheet, stones: Stones, random: Random): void {
  const { at, size, spread = size * 1.5, count } = stones;
  const guests = times(count - 1, () => {
    const x = at.x + random.sign() * random.between(0.3, 1) * spread;
    const foot = near(random, { x, y: at.y + size * 0.08 }, 0, spread * 0.12);
    return { foot, width: size * random.between(0.25, 0.65) };
  });
  const { ink } = touchAt(stones);
  const host = { foot: at, width: size };
  for (const stone of farToNear([host, ...guests], ({ foot }) => foot.y)) {
    paintStone(sheet, random, { ...stone, ink });
  }
}
