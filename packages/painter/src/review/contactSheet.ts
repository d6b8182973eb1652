import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { type Picture, toSharp } from '../layers/picture';
import { PROJECT } from '../shipping/assets';

export const REVIEW_FOLDER = path.join(PROJECT, 'packages/painter/out');

/** Between pictures, in pixels. */
const GAP = 8;
const JPEG = { quality: 88, chromaSubsampling: '4:4:4' };

/** Writes pictures of one size in rows on white, as a PNG or JPEG by the file's extension. */
export async function writeContactSheet(
  file: string,
  tiles: Picture[],
  columns: number,
): Promise<void> {
  const across = Math.min(columns, tiles.length);
  const [pitchX, pitchY] = [tiles[0].width + GAP, tiles[0].height + GAP];
  const width = across * pitchX - GAP;
  const height = Math.ceil(tiles.length / across) * pitchY - GAP;
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);

  tiles.forEach((tile, place) => {
    const left = (place % across) * pitchX;
    const top = Math.floor(place / across) * pitchY;
    for (let y = 0; y < tile.height; y++) {
      const row = tile.pixels.subarray(y * tile.width * 4, (y + 1) * tile.width * 4);
      pixels.set(row, ((top + y) * width + left) * 4);
    }
  });

  mkdirSync(path.dirname(file), { recursive: true });
  const sheet = toSharp({ pixels, width, height }).removeAlpha();
  await (file.endsWith('.png') ? sheet.png() : sheet.jpeg(JPEG)).toFile(file);
}
