import { type Season, SEASONS } from '@mistleaf/almanac/solarTerms/season';

import { ontoCoat } from './color';
import { type Deposit, together } from './deposit';
import { clamp } from './numbers';
import type { Plate } from './plate';
import { coatsOf, type Sheet } from './sheet';

/** A mark of this much ink is what the eye sees there, so the pixel takes its distance. */
const PLAINLY_SEEN = 0.3;

/** What is shown above the ink, and so must be thinned where nearer ink crosses it. */
function platesOverInk(sheet: Sheet): Plate[] {
  return [sheet.lamps, ...coatsOf(sheet).map((coat) => coat.cover)];
}

function coverOn(plate: Plate): Deposit {
  return (index, amount) => {
    plate[index] += (1 - plate[index]) * clamp(amount);
  };
}

function bringForward({ nearness, distance }: Sheet, index: number, share: number): void {
  nearness[index] += (1 - distance - nearness[index]) * clamp(share);
}

function distanceOn(sheet: Sheet): Deposit {
  return (index, amount) => bringForward(sheet, index, amount / PLAINLY_SEEN);
}

/** Ink for every look. `underSnow` is the share of it that is still painted in snow. */
export function inkOn(sheet: Sheet, underSnow = 1): Deposit {
  const { ink, snowInk } = sheet;
  const above = platesOverInk(sheet);
  return (index, amount) => {
    if (!(amount > 0)) return;
    ink[index] += amount;
    snowInk[index] += amount * underSnow;
    bringForward(sheet, index, amount / PLAINLY_SEEN);
    for (let place = 0; place < above.length; place++) {
      if (above[place][index] > 0) above[place][index] *= Math.exp(-amount);
    }
  };
}

/** A `#rrggbb` colour for each season in which the leaves or petals show. */
export type SeasonColors = Partial<Record<Season, string>>;

/** Leaves or petals. They lie over what is already painted, and under what comes later. */
export function foliageOn(sheet: Sheet, colors: SeasonColors): Deposit {
  const coats = SEASONS.flatMap((season) => {
    const color = colors[season];
    return color ? [ontoCoat(sheet.foliage[season], color)] : [];
  });
  return together(...coats, distanceOn(sheet));
}

/** A `#rrggbb` body colour that shows in every look. */
export function accentOn(sheet: Sheet, color: string): Deposit {
  return together(ontoCoat(sheet.accents, color), distanceOn(sheet));
}

/** Snow heaped on a bough or a roof. It hides the ink laid so far, in snow only. */
export function snowOn(sheet: Sheet): Deposit {
  const heap = coverOn(sheet.snow);
  return (index, amount) => {
    sheet.snowInk[index] *= 1 - clamp(amount);
    heap(index, amount);
  };
}

/** A window or a lantern. Night lights it, and adds its glow. */
export function lampOn(sheet: Sheet): Deposit {
  return coverOn(sheet.lamps);
}

/** Marks open water, without painting it. */
export function waterOn(sheet: Sheet): Deposit {
  return coverOn(sheet.water);
}

/** Reserves paper, as a painter does by planning ahead: what lies behind is taken back. */
export function reserveOn(sheet: Sheet): Deposit {
  const { ink, snowInk, ochre, indigo, turf, solid, snow, water, mist } = sheet;
  const plates = [ink, snowInk, ochre, indigo, turf, solid, snow, water, mist];
  plates.push(...platesOverInk(sheet));
  return (index, amount) => {
    if (!(amount > 0)) return;
    const kept = 1 - clamp(amount);
    for (let place = 0; place < plates.length; place++) {
      if (plates[place][index] !== 0) plates[place][index] *= kept;
    }
  };
}

/** Cloud, spray or falling water: reserved paper that stays luminous. */
export function mistOn(sheet: Sheet): Deposit {
  const reserve = reserveOn(sheet);
  return (index, amount) => {
    reserve(index, amount);
    sheet.mist[index] += clamp(amount);
  };
}

/** The opaque body of a trunk, a wall or a sail, ready to be inked. */
export function bodyOn(sheet: Sheet): Deposit {
  const reserve = reserveOn(sheet);
  return (index, amount) => {
    reserve(index, amount);
    sheet.solid[index] += clamp(amount);
    bringForward(sheet, index, amount);
  };
}

/** The opaque body of a rock, a bank or a bridge: things can stand on it. */
export function landOn(sheet: Sheet): Deposit {
  const body = bodyOn(sheet);
  const nearness = Math.max(0.01, 1 - sheet.distance);
  return (index, amount) => {
    body(index, amount);
    if (amount > 0.5) sheet.ground[index] = nearness;
  };
}
