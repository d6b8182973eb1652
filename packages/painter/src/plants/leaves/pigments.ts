import type { Season } from '@mistleaf/almanac/solarTerms/season';

import { mixColors } from '../../ink/color';
import { type Deposit, scaled, together } from '../../ink/deposit';
import { foliageOn } from '../../ink/marks';
import { clamp, times } from '../../ink/numbers';
import { FAINTEST_MARK } from '../../ink/plate';
import { type Hand, mottled } from '../hand';

/** One colour as a brush carries it: watered, pure, and with ink on the tip. */
export interface Hue {
  pale: string;
  pure: string;
  deep: string;
}

export const HUES = {
  sprout: { pale: '#b5bd78', pure: '#7c9557', deep: '#222f24' },
  jade: { pale: '#74937a', pure: '#3c5f4b', deep: '#0f1714' },
  indigo: { pale: '#6c8b87', pure: '#324d4c', deep: '#0d1314' },
  gamboge: { pale: '#dbb060', pure: '#c2872c', deep: '#47331c' },
  ochre: { pale: '#d0a86a', pure: '#a2672f', deep: '#2b1f18' },
  cinnabar: { pale: '#e0a466', pure: '#c4502b', deep: '#521a16' },
  rouge: { pale: '#eeb3b0', pure: '#dc7c88', deep: '#8e2a40' },
  shell: { pale: '#f3cfc4', pure: '#e8a9a4', deep: '#a04856' },
  crimson: { pale: '#e9948e', pure: '#cc3d42', deep: '#6c1220' },
  wisteria: { pale: '#c6b6d6', pure: '#9480b4', deep: '#453a66' },
  withered: { pale: '#a3937a', pure: '#5f5242', deep: '#171412' },
} satisfies Record<string, Hue>;

export const LEAFY_SEASONS = ['spring', 'summer', 'autumn'] as const;

export type LeafySeason = (typeof LEAFY_SEASONS)[number];

/** The year of a plant that has no colour of its own. */
export const GREEN_TO_GOLD: Record<LeafySeason, Hue> = {
  spring: HUES.sprout,
  summer: HUES.jade,
  autumn: HUES.gamboge,
};

/** The weights of ink at which a mark is a hue's pale and its deep. */
const INK_RANGE = { pale: 0.18, deep: 2.4 };
/** Steps from a hue's pale to its deep. */
const SHADES = 24;
/** The grey that colours tend to, and the share of the way that they get by the horizon. */
const HAZE = { color: '#7d8280', share: 0.32 };

function shadeOf({ pale, pure, deep }: Hue, depth: number): string {
  return depth < 0.5 ? mixColors(pale, pure, depth * 2) : mixColors(pure, deep, depth * 2 - 1);
}

/** A hue that shows in one season. Like real pigment, it darkens where it lies thick. */
export function pigmentOf(hand: Hand, season: Season, hue: Hue): Deposit {
  const { sheet } = hand;
  const shades = times(SHADES + 1, (shade) => {
    const color = mixColors(shadeOf(hue, shade / SHADES), HAZE.color, HAZE.share * sheet.distance);
    return foliageOn(sheet, { [season]: color });
  });
  const range = Math.log(INK_RANGE.deep / INK_RANGE.pale);
  const strength = hand.tone ** 0.6;
  const pigment: Deposit = (index, amount) => {
    if (amount < FAINTEST_MARK) return;
    const depth = clamp(Math.log(amount / INK_RANGE.pale) / range);
    shades[Math.round(depth * SHADES)](index, amount * strength);
  };
  return hand.misted(mottled(pigment));
}

/** The wash over needles: new growth, full depth, then the rust of those about to fall. */
export function evergreenTint(hand: Hand): Deposit {
  const colors = { spring: '#869d5e', summer: '#335c50', autumn: '#a8813f' };
  const tint = hand.misted(foliageOn(hand.sheet, colors));
  return scaled(together(scaled(hand.shade, 0.5), tint), hand.tone);
}

/** White body colour, which hides whatever is behind a petal. */
export function chalkOf(hand: Hand, season: Season): Deposit {
  return hand.misted(foliageOn(hand.sheet, { [season]: '#fbf6ec' }));
}
