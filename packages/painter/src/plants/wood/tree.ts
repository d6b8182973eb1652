import { near, type Point, toward } from '../../ink/geometry';
import { times } from '../../ink/numbers';
import { headingAlong, pointAlong } from '../../ink/path';
import { indexAt } from '../../ink/plate';
import { dot } from '../../ink/touches';
import type { Hand } from '../hand';
import { type Bark, paintKnot } from './bark';
import { elbows, type Limb, limbThrough, onLimb } from './limb';
import { LEAST_GIRTH } from './trunk';
import { paintWood } from './wood';

/** Each root spreads as wide as it can while its tip still finds the ground. */
function growRoots({ sheet, random }: Hand, trunk: Limb): Limb[] {
  const { spine, girth } = trunk;
  const inward = headingAlong(spine, 0) + Math.PI;
  return [-1.15, 1.15, random.spread(0.35)].flatMap((splay) => {
    const from = pointAlong(spine, (girth * random.between(0.45, 0.8)) / trunk.length);
    const length = girth * (1.2 + Math.abs(splay) * random.between(0.5, 1.2));
    const heading = times(5, (turn) => inward + splay * (1 - turn / 5)).find((angle) => {
      const tip = toward(from, angle, length);
      return sheet.ground[indexAt(tip.x, tip.y)] > 0;
    });
    if (heading === undefined) return [];
    const course = {
      heading: heading - splay * 0.3,
      turn: splay * 0.45,
      length,
      runs: 4,
      kink: 0.35,
    };
    return [limbThrough(elbows(random, from, course), { girth: girth * 0.55, tipGirth: 2 })];
  });
}

function dotLichen(
  { random, shade, tone }: Hand,
  center: Point,
  size: number,
  count: number,
): void {
  times(count, () =>
    dot(random, shade, near(random, center, size * count * 0.3, size * 0.7), {
      size: size * random.between(0.5, 1.2),
      ink: tone * random.between(0.9, 2.4),
      angle: random.spread(0.5),
    }),
  );
}

/** A whole bare tree: its roots, its trunk, its branches and the lichen on them. */
export function paintTree(hand: Hand, trunk: Limb, branches: Limb[], bark: Bark): void {
  const { random } = hand;
  const roots = trunk.girth > LEAST_GIRTH.roots ? growRoots(hand, trunk) : [];
  const lichen = 2.2 + Math.sqrt(trunk.girth) * 0.6;
  paintWood(hand, [...roots, ...branches, trunk], bark);
  if (trunk.girth > LEAST_GIRTH.knot) paintKnot(hand, trunk);
  dotLichen(hand, trunk.spine[0], lichen, Math.min(14, trunk.girth * 0.5 - 2));
  times(trunk.girth / 6 - 1, () =>
    dotLichen(hand, onLimb(trunk, random.between(0.05, 0.7), random.sign()), lichen * 0.8, 2),
  );
}
