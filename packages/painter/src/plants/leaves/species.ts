import type { LeafManner } from './leafMarks';
import { type Hue, HUES, type LeafySeason } from './pigments';

interface Year extends Record<LeafySeason, Hue> {
  leaves: LeafManner;
  /** Whether spring brings blossom instead of leaves. */
  flowers: boolean;
}

const { sprout, jade, indigo, gamboge, ochre, cinnabar, rouge, shell } = HUES;

export const SPECIES = {
  elm: { leaves: 'pepper', flowers: false, spring: sprout, summer: indigo, autumn: ochre },
  maple: { leaves: 'star', flowers: false, spring: sprout, summer: jade, autumn: cinnabar },
  parasol: { leaves: 'hanging', flowers: false, spring: sprout, summer: jade, autumn: gamboge },
  peach: { leaves: 'hanging', flowers: true, spring: rouge, summer: jade, autumn: cinnabar },
  apricot: { leaves: 'pepper', flowers: true, spring: shell, summer: indigo, autumn: gamboge },
} satisfies Record<string, Year>;

export type Species = keyof typeof SPECIES;
