import { encodeWithin } from '../layers/encoding';
import { SHARED_RECIPES } from '../layers/shared/sharedRecipes';
import { loadScene, paintingsCalled, sceneFileOf } from '../scenes/findScene';
import { bytesIn, SHARED, writeImages, writeLayout } from '../shipping/assets';
import { writeManifests } from '../shipping/manifests';
import { paintArtwork } from './paintArtwork';

/** Sixty of these and the shared images come to just under 38 MB. */
const BYTES_PER_PAINTING = 615_000;

async function shipPainting(name: string): Promise<void> {
  const scene = await loadScene(sceneFileOf(paintingsCalled(name)[0]));
  if (scene.name !== name) throw new Error(`The scene of ${name} calls itself "${scene.name}"`);
  const { recipes, layout } = paintArtwork(scene);
  writeImages(name, await encodeWithin(recipes, BYTES_PER_PAINTING));
  writeLayout(name, layout);
}

const [folder] = process.argv.slice(2);
if (folder === SHARED) {
  writeImages(SHARED, await encodeWithin(SHARED_RECIPES));
} else {
  await shipPainting(folder);
}
writeManifests();
console.log(
  `${folder}: ${Math.round(bytesIn(folder) / 1000)} KB in ${process.uptime().toFixed(1)} s`,
);
