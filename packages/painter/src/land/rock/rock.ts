import type { Random } from '@mistleaf/almanac/chance/random';

import { blur } from '../../ink/blur';
import { indexAt } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import { layShallows } from '../../water/shallows';
import { layContours } from './contours';
import type { Rock } from './element';
import { hideSources, layMoss, plantBushes, plantPines } from './growth';
import { HANDS, PALE } from './hands';
import { type Plan, planRock } from './plan';
import { clearGround, printColor, printInk, printSkirt } from './print';
import { layTextures } from './textures';
import { laySplashes, layWash } from './washes';

function standInWater(sheet: Sheet, { rock, relief }: Plan, random: Random): void {
  const { waterline: y, ink } = rock;
  if (y === undefined) return;
  let from: number | undefined;
  for (let x = relief.box.left; x <= relief.box.right; x++) {
    const ashore = x < relief.box.right && relief.cover[indexAt(x, y - 26)] > 0;
    if (ashore) from ??= x;
    if (ashore || from === undefined) continue;
    layShallows(sheet, random, {
      from: from - 90,
      to: x + 90,
      y: y - 16,
      depth: 56,
      ink: 0.14 * ink,
    });
    from = undefined;
  }
}

export function paintRock(sheet: Sheet, element: Rock, random: Random): void {
  const plan = planRock(random, { ...HANDS[element.hand], ...(element.pale && PALE), ...element });
  const work = {
    wash: layWash(random.fork('wash'), plan),
    splashes: laySplashes(random.fork('splashes'), plan),
    textures: layTextures(random.fork('textures'), plan),
    contours: layContours(random.fork('contours'), plan),
    moss: layMoss(random.fork('moss'), plan),
  };
  const aura = blur(plan.relief.cover, plan.relief.box, 50);
  standInWater(sheet, plan, random.fork('shallows'));
  clearGround(sheet, plan, aura);
  printSkirt(sheet, plan, aura, random.fork('skirt'));
  printInk(sheet, plan, work);
  printColor(sheet, plan, work, random.fork('color'));
  hideSources(sheet, plan, random.fork('sources'));
  plantPines(sheet, plan, random.fork('pines'));
  plantBushes(sheet, plan, random.fork('bushes'));
}
