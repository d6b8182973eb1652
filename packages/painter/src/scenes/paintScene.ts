import { type Random, randomStream } from '@mistleaf/almanac/chance/random';

import { AIR_PAINTERS } from '../air/elements';
import { FIGURE_PAINTERS } from '../figures/elements';
import { newSheet, type Sheet } from '../ink/sheet';
import { LAND_PAINTERS } from '../land/elements';
import { PLANT_PAINTERS } from '../plants/elements';
import { WATER_PAINTERS } from '../water/elements';
import type { Painters } from './element';
import type { Scene, SceneElement } from './scene';

const PAINTERS: Painters<SceneElement> = {
  ...LAND_PAINTERS,
  ...WATER_PAINTERS,
  ...AIR_PAINTERS,
  ...PLANT_PAINTERS,
  ...FIGURE_PAINTERS,
};

function paintElement<Kind extends SceneElement['kind']>(
  sheet: Sheet,
  element: SceneElement & { kind: Kind },
  random: Random,
): void {
  const kind: Kind = element.kind;
  PAINTERS[kind]({ ...sheet, distance: element.distance }, element, random);
}

/** Paints the elements in order, each from a random stream of its own. */
export function paintScene(scene: Pick<Scene, 'name' | 'elements'>, sheet = newSheet()): Sheet {
  for (const element of scene.elements) {
    const seed = `${scene.name}/${element.name}/${element.variant ?? 0}`;
    paintElement(sheet, element, randomStream(seed));
  }
  return sheet;
}
