import { ALPHA, type Picture, resize, toSharp } from './picture';

export interface Encoding {
  /** The shipped size, as a share of the picture's. */
  scale: number;
  /** WebP's quality for the colours, 1 to 100. */
  quality: number;
  /** Alpha is rounded to multiples of this. WebP keeps alpha exactly, so fewer levels are smaller. */
  alphaStep?: number;
}

/** An image that is painted only when it is asked for. */
export interface Recipe {
  paint: () => Picture | Promise<Picture>;
  encoding: Encoding;
}

/** By the name that a layer gives. */
export type Recipes = Record<string, Recipe>;

/** The images of one folder of assets. */
export interface ImageSet {
  names: string[];
  /** An image at its shipped size. Each is painted at most once. */
  picture: (name: string) => Promise<Picture>;
  webp: (name: string) => Promise<Buffer>;
}

async function paintForShipping({ paint, encoding }: Recipe): Promise<Picture> {
  const { scale, alphaStep = 1 } = encoding;
  const picture = await paint();
  const shipped = await resize(picture, {
    width: Math.ceil(picture.width * scale),
    height: Math.ceil(picture.height * scale),
  });
  const { pixels } = shipped;
  for (let place = ALPHA; place < pixels.length; place += 4) {
    pixels[place] = Math.round(pixels[place] / alphaStep) * alphaStep;
  }
  return shipped;
}

export function imageSetOf(recipes: Recipes): ImageSet {
  const painted: Record<string, Promise<Picture>> = {};
  const picture = (name: string): Promise<Picture> =>
    (painted[name] ??= paintForShipping(recipes[name]));

  async function webp(name: string): Promise<Buffer> {
    const { quality } = recipes[name].encoding;
    return toSharp(await picture(name))
      .webp({ quality, effort: 5 })
      .toBuffer();
  }

  return { names: Object.keys(recipes), picture, webp };
}
