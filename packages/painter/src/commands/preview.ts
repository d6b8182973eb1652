import path from 'node:path';
import { parseArgs } from 'node:util';

import { SEASONS } from '@mistleaf/almanac/solarTerms/season';
import sharp from 'sharp';

import { clamp } from '../ink/numbers';
import { fibers, pulp } from '../ink/paper';
import { HEIGHT, WIDTH } from '../ink/plate';
import type { Sheet } from '../ink/sheet';
import { paintScene } from '../scenes/paintScene';

const PAPER = [243, 237, 223];
const OCHRE = [0.2, 0.44, 0.8];
const INDIGO = [0.95, 0.52, 0.32];
const TURF = {
  spring: [0.25, 0.1, 0.45],
  summer: [0.6, 0.25, 0.33],
  autumn: [0.08, 0.3, 0.6],
  winter: [0.08, 0.06, 0.04],
};

function flatten(sheet: Sheet, look: string): Uint8ClampedArray {
  const season = SEASONS.find((name) => name === look) ?? 'winter';
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 3);
  const coats = [sheet.accents, sheet.foliage[season]];
  const turf = TURF[season];
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    const grain = 1 + 0.07 * pulp[index] - 0.09 * fibers[index];
    for (let channel = 0; channel < 3; channel++) {
      const density =
        look === 'snow'
          ? sheet.snowInk[index] + 0.35 * (1 - clamp(sheet.solid[index] + sheet.snow[index]))
          : sheet.ink[index] +
            sheet.ochre[index] * OCHRE[channel] +
            sheet.indigo[index] * INDIGO[channel] +
            clamp(sheet.turf[index]) * turf[channel];
      let value = PAPER[channel] * Math.exp(-1.08 * density * grain);
      for (const coat of coats)
        value += (coat.colors[index * 3 + channel] - value) * coat.cover[index];
      pixels[index * 3 + channel] = value;
    }
  }
  return pixels;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    looks: { type: 'string', default: 'summer' },
    width: { type: 'string', default: '648' },
    crop: { type: 'string', default: `0,0,${WIDTH},${HEIGHT}` },
    out: { type: 'string', default: 'preview.png' },
  },
});
sharp.concurrency(1);
const { scene } = await import(path.resolve(positionals[0]));
console.time('painted');
const sheet = paintScene(scene);
console.timeEnd('painted');
const [left, top, width, height] = values.crop.split(',').map(Number);
const tiles = await Promise.all(
  values.looks.split(',').map((look) =>
    sharp(flatten(sheet, look), { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
      .extract({ left, top, width, height })
      .resize(Number(values.width))
      .png({ compressionLevel: 1 })
      .toBuffer(),
  ),
);
await (
  tiles.length > 1 ? sharp(tiles, { join: { across: tiles.length, shim: 8 } }) : sharp(tiles[0])
).toFile(values.out);
