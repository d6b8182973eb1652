import { PAINTINGS } from '@mistleaf/almanac/paintings/catalogue';

import { type Artwork, artworkOf } from '../layers/own/artwork';
import { faultsOf } from '../review/faults';
import { paintScene } from '../scenes/paintScene';
import type { Scene } from '../scenes/scene';

/** "A small landscape", for a scene that is not in the catalogue. */
const SKETCH_TITLE = '山水小景';

/** Paints a scene, and tells its author of any faults. */
export function paintArtwork(scene: Scene): Artwork {
  console.time(`${scene.name} brushed`);
  const sheet = paintScene(scene);
  console.timeEnd(`${scene.name} brushed`);
  for (const fault of faultsOf(scene, sheet)) console.warn(`${scene.name}: ${fault}`);
  const painting = PAINTINGS.find(({ name }) => name === scene.name);
  return artworkOf(scene, sheet, painting?.title.chinese ?? SKETCH_TITLE);
}
