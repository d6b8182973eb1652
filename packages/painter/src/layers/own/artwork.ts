import type { Frame, Layer } from '@mistleaf/almanac/paintings/layer';
import { layersOfLayout } from '@mistleaf/almanac/paintings/layersFor';
import type { Layout, SparseImage } from '@mistleaf/almanac/paintings/layout';
import type { Look } from '@mistleaf/almanac/paintings/look';
import { SEASONS } from '@mistleaf/almanac/solarTerms/season';

import type { Coat } from '../../ink/color';
import { type Box, boxOfMarks, growBox, HEIGHT, WIDTH } from '../../ink/plate';
import { type Random, randomStream } from '../../ink/random';
import type { Sheet } from '../../ink/sheet';
import { titleBacking, titlePicture } from '../../inscription/title';
import type { Scene } from '../../scenes/scene';
import { type Encoding, type ImageSet, imageSetOf, type Recipes } from '../encoding';
import { pictureOfCoat } from '../picture';
import { type ImageSource, stack } from '../stack';
import { fogPicture, glowPicture, nightPicture, overcastPicture } from './airPictures';
import { inkPicture, snowPicture } from './inkPictures';
import { lamplight, moonlight } from './lights';
import { seasonWash } from './seasonWash';
import { surveyOf } from './survey';

/** One painting as it ships. */
export interface Artwork {
  layout: Layout;
  images: ImageSet;
}

/** Washes and air start as soft plates, a quarter of the page's width. */
const ENCODINGS = {
  ink: { scale: 1, quality: 66 },
  snow: { scale: 0.75, quality: 56 },
  wash: { scale: 5 / 6, quality: 55, alphaStep: 5 },
  leaves: { scale: 2 / 3, quality: 60, alphaStep: 25.5 },
  air: { scale: 2 / 3, quality: 90, alphaStep: 2 },
  glow: { scale: 5 / 6, quality: 90, alphaStep: 5 },
  night: { scale: 1, quality: 90, alphaStep: 2 },
  light: { scale: 0.5, quality: 75, alphaStep: 2 },
  title: { scale: 0.75, quality: 90, alphaStep: 15 },
  backing: { scale: 0.15, quality: 90, alphaStep: 5 },
  small: { scale: 1, quality: 55 },
} satisfies Record<string, Encoding>;

const SMALL_WIDTH = 432;

function wholeImages(sheet: Sheet, random: Random): Recipes {
  const survey = surveyOf(sheet, random);
  const washes = SEASONS.map((season) => [
    `${season}Wash`,
    { paint: () => seasonWash(survey, season), encoding: ENCODINGS.wash },
  ]);
  return {
    ink: { paint: () => inkPicture(sheet), encoding: ENCODINGS.ink },
    snow: { paint: () => snowPicture(sheet, survey), encoding: ENCODINGS.snow },
    fog: { paint: () => fogPicture(sheet, random.fork('fog')), encoding: ENCODINGS.air },
    overcast: { paint: () => overcastPicture(survey), encoding: ENCODINGS.air },
    glow: { paint: () => glowPicture(survey, sheet), encoding: ENCODINGS.glow },
    night: { paint: () => nightPicture(survey), encoding: ENCODINGS.night },
    ...Object.fromEntries(washes),
  };
}

interface SparseCoat {
  name: SparseImage;
  coat: Coat;
  encoding: Encoding;
}

/** Each with the box that it is cropped to. Blank ones are left out. */
function sparseCoats(sheet: Sheet, scene: Scene, random: Random): (SparseCoat & { box: Box })[] {
  const coats: SparseCoat[] = [
    ...SEASONS.map((season): SparseCoat => ({
      name: `${season}Leaves`,
      coat: sheet.foliage[season],
      encoding: ENCODINGS.leaves,
    })),
    { name: 'lamps', coat: lamplight(sheet), encoding: ENCODINGS.light },
    { name: 'moonlight', coat: moonlight(sheet, scene.moon, random), encoding: ENCODINGS.light },
  ];
  return coats.flatMap((sparse) => {
    const box = boxOfMarks(sparse.coat.cover);
    return box ? [{ ...sparse, box: growBox(box, 4) }] : [];
  });
}

function frameOf({ left, top, right, bottom }: Box): Frame {
  return {
    x: left / WIDTH,
    y: top / HEIGHT,
    width: (right - left) / WIDTH,
    height: (bottom - top) / HEIGHT,
  };
}

/** Each season and the snow, flattened from the painting's own layers by day. */
function smallImages(layout: Layout, source: ImageSource): Recipes {
  const isOwn = (layer: Layer): boolean => layer.kind === 'image' && layer.set === 'own';
  function flattened(look: Pick<Look, 'season' | 'condition'>): Recipes[string] {
    const layers = layersOfLayout(layout, { ...look, light: 'day', moonPhase: 0 }).filter(isOwn);
    return { paint: () => stack(layers, source, SMALL_WIDTH), encoding: ENCODINGS.small };
  }
  const seasons = SEASONS.map((season) => [
    `${season}Small`,
    flattened({ season, condition: 'clear' }),
  ]);
  return {
    ...Object.fromEntries(seasons),
    snowSmall: flattened({ season: 'winter', condition: 'snow' }),
  };
}

export function artworkOf(scene: Scene, sheet: Sheet, title: string): Artwork {
  const random = randomStream(scene.name);
  const moon = { x: scene.moon.x / WIDTH, y: scene.moon.y / HEIGHT };
  const layout: Layout = { titleSide: scene.titleSide, moon, frames: {} };
  const recipes: Recipes = {
    ...wholeImages(sheet, random),
    title: { paint: () => titlePicture(title), encoding: ENCODINGS.title },
    titleBacking: { paint: () => titleBacking(title), encoding: ENCODINGS.backing },
  };
  for (const { name, coat, box, encoding } of sparseCoats(sheet, scene, random.fork('lights'))) {
    layout.frames[name] = frameOf(box);
    recipes[name] = { paint: () => pictureOfCoat(coat, box), encoding };
  }
  const small = smallImages(layout, ({ name }) => images.picture(name));
  const images = imageSetOf({ ...recipes, ...small });
  return { layout, images };
}
