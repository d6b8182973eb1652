import type { Season } from '@mistleaf/almanac/solarTerms/season';

import { mixColors } from '../../ink/color';
import { type Deposit, scaled } from '../../ink/deposit';
import { foliageOn } from '../../ink/marks';
import { clamp } from '../../ink/numbers';
import type { Hand } from '../hand';

/** One colour as a brush carries it: watered, pure, and with ink on the tip. */
export interface Hue {
  pale: string;
  pure: string;
  deep: string;
}

export const HUES = {
  sprout: { pale: '#d3dc82', pure: '#9fbb4f', deep: '#4f7a3a' },
  jade: { pale: '#8fb592', pure: '#41795c', deep: '#12291f' },
  indigo: { pale: '#82a8a0', pure: '#35625e', deep: '#0e1b1d' },
  gamboge: { pale: '#eed27f', pure: '#dba435', deep: '#85561e' },
  ochre: { pale: '#dfb878', pure: '#b9772f', deep: '#4e2f1c' },
  cinnabar: { pale: '#efb36e', pure: '#d4532c', deep: '#761c1a' },
  rouge: { pale: '#f6c9cb', pure: '#e98499', deep: '#b02f52' },
  shell: { pale: '#fae3dd', pure: '#f0b3b4', deep: '#c65e72' },
  crimson: { pale: '#f0a3a2', pure: '#d33c48', deep: '#861528' },
  wisteria: { pale: '#d9cbe6', pure: '#a48bc6', deep: '#5e4a8c' },
  withered: { pale: '#b9a98e', pure: '#76644e', deep: '#26201b' },
} satisfies Record<string, Hue>;

export const LEAFY_SEASONS = ['spring', 'summer', 'autumn'] as const;

export type LeafySeason = (typeof LEAFY_SEASONS)[number];

/** The year of a plant that has no colour of its own. */
export const GREEN_TO_GOLD: Record<LeafySeason, Hue> = {
  spring: HUES.sprout,
  summer: HUES.jade,
  autumn: HUES.gamboge,
};

/** Gives a deposit for a depth of colour, from 0 watered to 1 inky. */
export type Pigment = (depth: number) => Deposit;

/** A hue that shows in one season only. Distance pales it less than it pales ink. */
export function pigmentOf(hand: Hand, season: Season, { pale, pure, deep }: Hue): Pigment {
  return (depth) => {
    const share = clamp(depth) * 2;
    const color = share < 1 ? mixColors(pale, pure, share) : mixColors(pure, deep, share - 1);
    return hand.misted(scaled(foliageOn(hand.sheet, { [season]: color }), hand.tone ** 0.75));
  };
}

/** The wash over needles: new growth, full depth, then the rust of those about to fall. */
export function evergreenTint(hand: Hand): Deposit {
  const colors = { spring: '#8dab4c', summer: '#2c6257', autumn: '#9c8440' };
  return hand.misted(scaled(foliageOn(hand.sheet, colors), hand.tone));
}
