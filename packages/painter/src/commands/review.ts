import path from 'node:path';
import { parseArgs } from 'node:util';

import { type Painting, PAINTINGS } from '@mistleaf/almanac/paintings/catalogue';
import { inscriptionFor } from '@mistleaf/almanac/paintings/inscriptionFor';
import type { Layer } from '@mistleaf/almanac/paintings/layer';
import { layersFor } from '@mistleaf/almanac/paintings/layersFor';
import type { Look } from '@mistleaf/almanac/paintings/look';
import { smallLayersFor } from '@mistleaf/almanac/paintings/smallLayersFor';

import type { Picture } from '../layers/picture';
import { stack } from '../layers/stack';
import { REVIEW_FOLDER, writeContactSheet } from '../review/contactSheet';
import { looksCalled } from '../review/lookNames';
import { placeInscription } from '../review/placeInscription';
import { paintingsCalled } from '../scenes/findScene';
import { layerPath, readImage, readLayout } from '../shipping/assets';
import { countOf, typedPath } from './options';

interface SheetPlan {
  name: string;
  views: { painting: Painting; look: Look }[];
  columns: number;
  /** Of each view, in pixels. */
  width: number;
}

/** Both in pixels. */
const PHONE_WIDTH = 390;
const THUMBNAIL_WIDTH = 200;
const FAMILY_COUNT = new Set(PAINTINGS.map(({ family }) => family)).size;

/** Every painting once, a family to a column, with the looks taken in turn both ways. */
function overview(lookList = 'spring,summer,autumn,snow'): SheetPlan {
  const looks = looksCalled(lookList);
  const views = PAINTINGS.map((painting, place) => ({
    painting,
    look: looks[(place + Math.floor(place / FAMILY_COUNT)) % looks.length],
  }));
  return { name: 'sixty', views, columns: FAMILY_COUNT, width: THUMBNAIL_WIDTH };
}

/** Each chosen painting in each look. */
function comparison(words: string[], lookList = 'spring,autumn,night,snow,fog'): SheetPlan {
  const looks = looksCalled(lookList);
  const paintings = words.flatMap(paintingsCalled);
  const views = paintings.flatMap((painting) => looks.map((look) => ({ painting, look })));
  const name = words.join('-');
  if (lookList === 'all') return { name, views, columns: 10, width: THUMBNAIL_WIDTH };
  const columns = looks.length > 2 && looks.length < 6 ? looks.length : 6;
  return { name, views, columns, width: PHONE_WIDTH };
}

function inscribedLayersFor(paintingId: number, look: Look): Layer[] {
  return [...layersFor(paintingId, look), ...placeInscription(inscriptionFor(paintingId, look))];
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    looks: { type: 'string' },
    small: { type: 'boolean' },
    width: { type: 'string' },
    columns: { type: 'string' },
    out: { type: 'string' },
  },
});
const plan =
  positionals.length > 0 ? comparison(positionals, values.looks) : overview(values.looks);
const width = values.width ? countOf('width', values.width) : plan.width;
const columns = values.columns ? countOf('columns', values.columns) : plan.columns;
const layersOf = values.small ? smallLayersFor : inscribedLayersFor;
const file = typedPath(values.out ?? path.join(REVIEW_FOLDER, `${plan.name}.jpg`));

const painted = plan.views.filter(({ painting }) => readLayout(painting.name));
if (painted.length === 0) throw new Error('None of these is painted yet: run `npm run paint`');

const tiles: Picture[] = [];
for (const { painting, look } of painted) {
  const layers = layersOf(painting.id, look);
  tiles.push(await stack(layers, (layer) => readImage(layerPath(painting.name, layer)), width));
}
await writeContactSheet(file, tiles, columns);
console.log(`${file} has ${painted.length} of ${plan.views.length} views`);
