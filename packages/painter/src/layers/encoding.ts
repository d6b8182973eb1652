import { clamp, mix, sumOf } from '../ink/numbers';
import { ALPHA, type Picture, resize, toSharp } from './picture';

interface Fineness {
  /** The shipped size, as a share of the picture's. */
  scale: number;
  /** WebP's quality for the colours, 1 to 100. */
  quality: number;
}

export interface Encoding extends Fineness {
  /** Alpha is rounded to multiples of this. WebP keeps it exactly, so fewer levels save bytes. */
  alphaStep?: number;
  /** The least that will do when bytes must be saved. */
  lean?: Fineness;
}

interface Recipe {
  picture: () => Picture;
  encoding: Encoding;
}

/** By the name that a layer gives. */
export type Recipes = Record<string, Recipe>;

/** WebP files by the same names. */
export type ImageFiles = Record<string, Buffer>;

/** An image that is painted only when it is asked for, and then only once. */
export function recipeOf(paint: () => Picture, encoding: Encoding): Recipe {
  let painted: Picture | undefined;
  return { picture: () => (painted ??= paint()), encoding };
}

/** The image as it will ship, but for WebP's own losses. */
export async function shippedPicture({ picture, encoding }: Recipe): Promise<Picture> {
  const { scale, alphaStep = 1 } = encoding;
  const { width, height } = picture();
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  const pixels = (await resize(picture(), size)).pixels.slice();
  for (let place = ALPHA; place < pixels.length; place += 4) {
    pixels[place] = Math.round(pixels[place] / alphaStep) * alphaStep;
  }
  return { ...size, pixels };
}

async function encode(recipes: Recipes): Promise<ImageFiles> {
  const files: ImageFiles = {};
  for (const [name, recipe] of Object.entries(recipes)) {
    const image = toSharp(await shippedPicture(recipe));
    files[name] = await image.webp({ quality: recipe.encoding.quality, effort: 5 }).toBuffer();
  }
  return files;
}

/** Those recipes that can be leaner, taken `thrift` of the way there. */
function leaner(recipes: Recipes, thrift: number): Recipes {
  const changed: Recipes = {};
  for (const [name, { picture, encoding }] of Object.entries(recipes)) {
    if (!encoding.lean) continue;
    const scale = mix(encoding.scale, encoding.lean.scale, thrift);
    const quality = Math.floor(mix(encoding.quality, encoding.lean.quality, thrift));
    changed[name] = { picture, encoding: { ...encoding, scale, quality } };
  }
  return changed;
}

export function bytesOf(files: ImageFiles): number {
  return sumOf(Object.values(files).map((file) => file.length));
}

/** Encodes images as finely as about `allowance` bytes permit, but never below their leanest. */
export async function encodeWithin(recipes: Recipes, allowance = Infinity): Promise<ImageFiles> {
  const finest = await encode(recipes);
  const excess = bytesOf(finest) - allowance;
  if (excess <= 0) return finest;
  const leanest = { ...finest, ...(await encode(leaner(recipes, 1))) };
  const thrift = clamp(excess / (bytesOf(finest) - bytesOf(leanest)));
  return { ...finest, ...(await encode(leaner(recipes, thrift))) };
}
