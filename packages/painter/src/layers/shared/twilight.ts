import { rgbOf } from '../../ink/color';
import { fractal } from '../../ink/noise';
import { clamp, mix, smooth } from '../../ink/numbers';
import { ALPHA, blendInto, type Picture, pictureOf } from '../picture';
import { SOFT } from '../soft';

interface Band {
  color: string;
  cover: number;
}

/** Evenly spaced from the top of the painting to its foot. */
export const TWILIGHTS = {
  dawn: [
    { color: '#16345e', cover: 0.6 },
    { color: '#2c4874', cover: 0.33 },
    { color: '#5c5c84', cover: 0.04 },
    { color: '#34588c', cover: 0.08 },
    { color: '#14345c', cover: 0.22 },
  ],
  dusk: [
    { color: '#1c2040', cover: 0.62 },
    { color: '#4c3044', cover: 0.35 },
    { color: '#a04824', cover: 0.06 },
    { color: '#5c3434', cover: 0.1 },
    { color: '#1c1830', cover: 0.26 },
  ],
  // A small look has only this one sheet for the glow and the darkness too.
  dawnSmall: [
    { color: '#122a50', cover: 0.7 },
    { color: '#44405c', cover: 0.48 },
    { color: '#b04c38', cover: 0.32 },
    { color: '#5c3c48', cover: 0.28 },
    { color: '#142440', cover: 0.38 },
  ],
  duskSmall: [
    { color: '#161a38', cover: 0.74 },
    { color: '#542c28', cover: 0.54 },
    { color: '#a84800', cover: 0.4 },
    { color: '#602808', cover: 0.36 },
    { color: '#201018', cover: 0.46 },
  ],
} satisfies Record<string, Band[]>;

/** Bands of colour run together on wet paper. */
export function twilightPicture(bands: Band[]): Picture {
  const colors = bands.map(({ color }) => rgbOf(color));
  const last = bands.length - 1;
  return pictureOf(SOFT, (pixel, _, x, y) => {
    const height = y / SOFT.bottom;
    const streak = 0.1 * fractal(x / 190, (y + x * 0.07) / 26) * smooth(0.7, 0.3, height);
    const place = clamp(height + streak) * last;
    const upper = Math.min(last - 1, Math.floor(place));
    blendInto(pixel, colors[upper], colors[upper + 1], place - upper);
    pixel[ALPHA] = 255 * mix(bands[upper].cover, bands[upper + 1].cover, place - upper);
  });
}
