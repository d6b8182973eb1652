import path from 'node:path';
import { parseArgs } from 'node:util';

import { inscriptionOfLayout } from '@mistleaf/almanac/paintings/inscriptionFor';
import { layersOfLayout } from '@mistleaf/almanac/paintings/layersFor';
import type { Look } from '@mistleaf/almanac/paintings/look';

import { WIDTH } from '../ink/plate';
import { shippedPicture } from '../layers/encoding';
import type { Artwork } from '../layers/own/artwork';
import { fromSharp, type Picture, toSharp } from '../layers/picture';
import { type ImageSource, stack } from '../layers/stack';
import { REVIEW_FOLDER, writeContactSheet } from '../review/contactSheet';
import { looksCalled } from '../review/lookNames';
import { placeInscription } from '../review/placeInscription';
import { loadScene, paintingsCalled, sceneFileOf } from '../scenes/findScene';
import { imagePath, readImage, SHARED } from '../shipping/assets';
import { countOf, typedPath } from './options';
import { paintArtwork } from './paintArtwork';

function show({ layout, recipes }: Artwork, look: Look, width: number): Promise<Picture> {
  const source: ImageSource = ({ set, name }) =>
    set === 'own' ? shippedPicture(recipes[name]) : readImage(imagePath(SHARED, name));
  const inscription = placeInscription(inscriptionOfLayout(layout, look));
  return stack([...layersOfLayout(layout, look), ...inscription], source, width);
}

/** `crop` is `left,top,width,height` in the painting's pixels. */
async function showDetail(
  artwork: Artwork,
  look: Look,
  shownWidth: number,
  crop: string,
): Promise<Picture> {
  const [left, top, width, height] = crop.split(',').map(Number);
  const whole = toSharp(await show(artwork, look, WIDTH));
  return fromSharp(whole.extract({ left, top, width, height }).resize(shownWidth));
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    looks: { type: 'string', default: 'summer' },
    width: { type: 'string', default: '648' },
    columns: { type: 'string', default: '6' },
    crop: { type: 'string' },
    out: { type: 'string', default: path.join(REVIEW_FOLDER, 'preview.png') },
  },
});
if (positionals.length !== 1) throw new Error('Name one painting or one scene file to preview');

const [subject] = positionals;
const looks = looksCalled(values.looks);
const width = countOf('width', values.width);
const columns = countOf('columns', values.columns);
const file = subject.endsWith('.ts')
  ? typedPath(subject)
  : sceneFileOf(paintingsCalled(subject)[0]);
const artwork = paintArtwork(await loadScene(file));

const tiles: Picture[] = [];
for (const look of looks) {
  tiles.push(
    await (values.crop
      ? showDetail(artwork, look, width, values.crop)
      : show(artwork, look, width)),
  );
}
await writeContactSheet(typedPath(values.out), tiles, columns);
console.log(typedPath(values.out));
