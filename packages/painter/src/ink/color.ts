import type { Deposit } from './deposit';
import { mix } from './numbers';
import { HEIGHT, newPlate, type Plate, WIDTH } from './plate';

export type Rgb = readonly [red: number, green: number, blue: number];

/** Reads `#rrggbb` as three values of 0 to 255. */
export function rgbOf(color: string): Rgb {
  if (!/^#[\da-f]{6}$/i.test(color)) throw new Error(`"${color}" is not a #rrggbb colour`);
  const [red, green, blue] = Buffer.from(color.slice(1), 'hex');
  return [red, green, blue];
}

/** The `#rrggbb` colour that lies `share` of the way between two others. */
export function mixColors(from: string, to: string, share: number): string {
  const end = rgbOf(to);
  const mixed = rgbOf(from).map((start, channel) => mix(start, end[channel], share));
  return `#${Buffer.from(Uint8ClampedArray.from(mixed)).toString('hex')}`;
}

/** Body colour, which lies over the ink. */
export interface Coat {
  /** How fully each pixel is covered, 0 to 1. */
  cover: Plate;
  /** Red, green and blue for each pixel. */
  colors: Uint8ClampedArray;
}

export function newCoat(): Coat {
  return { cover: newPlate(), colors: new Uint8ClampedArray(WIDTH * HEIGHT * 3) };
}

/** A mark of ink 0.4 covers half of what is under it, and one of 1.5 nearly all. */
const HIDING_POWER = 1.7;

export function ontoCoat({ cover, colors }: Coat, color: string): Deposit {
  const rgb = rgbOf(color);
  return (index, amount) => {
    if (amount < 0.001) return;
    const added = 1 - Math.exp(-HIDING_POWER * amount);
    cover[index] += added * (1 - cover[index]);
    const share = added / cover[index];
    for (let channel = 0; channel < 3; channel++) {
      colors[index * 3 + channel] += (rgb[channel] - colors[index * 3 + channel]) * share;
    }
  };
}
