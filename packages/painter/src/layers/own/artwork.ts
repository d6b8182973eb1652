import { type Random, randomStream } from '@mistleaf/almanac/chance/random';
import type { Frame } from '@mistleaf/almanac/paintings/layer';
import type { Layout, SparseImage } from '@mistleaf/almanac/paintings/layout';
import { SEASONS } from '@mistleaf/almanac/solarTerms/season';

import type { Coat } from '../../ink/color';
import { type Box, boxOfMarks, growBox, HEIGHT, WIDTH } from '../../ink/plate';
import type { Sheet } from '../../ink/sheet';
import { titleBacking, titlePicture, writeTitle } from '../../inscription/title';
import type { Scene } from '../../scenes/scene';
import { type Encoding, recipeOf, type Recipes } from '../encoding';
import { pictureOfCoat } from '../picture';
import { glowPicture, nightPicture, overcastPicture } from './airPictures';
import { fogPicture } from './fog';
import { inkPicture, snowPicture } from './inkPictures';
import { lamplight, moonlight } from './lights';
import { seasonWash } from './seasonWash';
import { surveyOf } from './survey';

/** One painting as it ships. */
export interface Artwork {
  layout: Layout;
  recipes: Recipes;
}

/** Washes and air start as soft plates, a quarter of the page's width. */
const ENCODINGS = {
  ink: { scale: 1, quality: 76, lean: { scale: 1, quality: 50 } },
  snow: { scale: 0.85, quality: 62, lean: { scale: 2 / 3, quality: 48 } },
  leaves: { scale: 0.85, quality: 55, alphaStep: 42.5, lean: { scale: 0.5, quality: 45 } },
  small: { scale: 1 / 3, quality: 48 },
  wash: { scale: 0.75, quality: 55, alphaStep: 6 },
  fog: { scale: 0.5, quality: 90, alphaStep: 5 },
  overcast: { scale: 2 / 3, quality: 90, alphaStep: 2 },
  glow: { scale: 2 / 3, quality: 90, alphaStep: 6 },
  night: { scale: 1, quality: 90, alphaStep: 2 },
  lamps: { scale: 0.5, quality: 70, alphaStep: 2 },
  moonlight: { scale: 0.5, quality: 70, alphaStep: 12 },
  title: { scale: 0.75, quality: 90, alphaStep: 25.5 },
  backing: { scale: 0.15, quality: 90, alphaStep: 5 },
} satisfies Record<string, Encoding>;

function wholeImages(sheet: Sheet, random: Random): Recipes {
  const survey = surveyOf(sheet, random);
  const washes = SEASONS.map((season) => [
    `${season}Wash`,
    recipeOf(() => seasonWash(survey, season), ENCODINGS.wash),
  ]);
  const ink = recipeOf(() => inkPicture(sheet), ENCODINGS.ink);
  const snow = recipeOf(() => snowPicture(sheet, survey, random.fork('snow')), ENCODINGS.snow);
  return {
    ink,
    inkSmall: recipeOf(ink.picture, ENCODINGS.small),
    snow,
    snowSmall: recipeOf(snow.picture, ENCODINGS.small),
    fog: recipeOf(() => fogPicture(sheet, random.fork('fog')), ENCODINGS.fog),
    overcast: recipeOf(() => overcastPicture(survey), ENCODINGS.overcast),
    glow: recipeOf(() => glowPicture(survey), ENCODINGS.glow),
    night: recipeOf(() => nightPicture(survey), ENCODINGS.night),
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
    { name: 'lamps', coat: lamplight(sheet), encoding: ENCODINGS.lamps },
    {
      name: 'moonlight',
      coat: moonlight(sheet, scene.moon, random),
      encoding: ENCODINGS.moonlight,
    },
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

export function artworkOf(scene: Scene, sheet: Sheet, title: string): Artwork {
  const random = randomStream(scene.name);
  const moon = { x: scene.moon.x / WIDTH, y: scene.moon.y / HEIGHT };
  const layout: Layout = { titleSide: scene.titleSide, moon, frames: {} };
  const written = writeTitle(title);
  const recipes: Recipes = {
    ...wholeImages(sheet, random),
    title: recipeOf(() => titlePicture(written), ENCODINGS.title),
    titleBacking: recipeOf(() => titleBacking(written), ENCODINGS.backing),
  };
  for (const { name, coat, box, encoding } of sparseCoats(sheet, scene, random.fork('lights'))) {
    layout.frames[name] = frameOf(box);
    recipes[name] = recipeOf(() => pictureOfCoat(coat, box), encoding);
  }
  return { layout, recipes };
}
