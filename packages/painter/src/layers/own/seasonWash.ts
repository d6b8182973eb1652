import { PALETTE } from '@mistleaf/almanac/paintings/palette';
import type { Season } from '@mistleaf/almanac/solarTerms/season';

import { rgbOf } from '../../ink/color';
import { fractal } from '../../ink/noise';
import { clamp, mix, smooth } from '../../ink/numbers';
import type { Plate } from '../../ink/plate';
import { ALPHA, type Picture, pictureOf } from '../picture';
import { SOFT, softOf } from '../soft';
import { INK_STRENGTH } from './inkPictures';
import type { Survey } from './survey';

const PARTS = ['ochre', 'indigo', 'meadow', 'thicket', 'stone', 'distance'] as const;
type Part = (typeof PARTS)[number];

/** The colour that one full coat on each part of the landscape gives to white paper. */
const PIGMENTS: Record<Season, Record<Part, string>> = {
  spring: {
    ochre: '#dcc4a0',
    indigo: '#8cb2aa',
    meadow: '#d6e0a8',
    thicket: '#b2d2b4',
    stone: '#f9faf3',
    distance: '#e8f3f2',
  },
  summer: {
    ochre: '#dcd2b8',
    indigo: '#6c9cb2',
    meadow: '#a8c8b0',
    thicket: '#8eb8bc',
    stone: '#f2f7f6',
    distance: '#dae9f5',
  },
  autumn: {
    ochre: '#deac7c',
    indigo: '#94a6b0',
    meadow: '#ebcb98',
    thicket: '#e4b394',
    stone: '#fdf5e9',
    distance: '#f3f0f0',
  },
  winter: {
    ochre: '#e4dcd4',
    indigo: '#94a8bc',
    meadow: '#e8e7e4',
    thicket: '#d0d8de',
    stone: '#f1f6fc',
    distance: '#e5edf7',
  },
};

/** The share of a pigment that sits on top of the ink, so that dark slopes change colour too. */
const BODY = 0.08;

function coatsOf({ ochre, indigo, turf, solid, nearness, ink }: Survey): Record<Part, Plate> {
  const lush = softOf((_, x, y) => smooth(-0.3, 0.35, fractal(x / 260 + 2, y / 190)));
  const far = softOf((index) => smooth(0.6, 0.25, nearness[index]));
  const painted = softOf((index) => clamp(solid[index]) * smooth(0, 0.16, ink[index]));
  return {
    ochre,
    indigo,
    meadow: softOf((index) => clamp(turf[index]) * (1 - lush[index])),
    thicket: softOf((index) => clamp(turf[index]) * lush[index]),
    stone: softOf((index) => painted[index] * (1 - far[index])),
    distance: softOf((index) => painted[index] * far[index]),
  };
}

/**
 * A season's transparent colour. The phone cannot multiply, so the alpha takes away as much light
 * as the most absorbed channel loses, and the colour gives back what the other two should keep.
 */
export function seasonWash(survey: Survey, season: Season): Picture {
  const coats = coatsOf(survey);
  const washes = PARTS.map((part) => ({
    coat: coats[part],
    absorbs: rgbOf(PIGMENTS[season][part]).map((value) => -Math.log(value / 255)),
  }));
  const paper = rgbOf(PALETTE.paper);
  const passed = [1, 1, 1];

  return pictureOf(SOFT, (pixel, index) => {
    for (let channel = 0; channel < 3; channel++) {
      let density = 0;
      for (const { coat, absorbs } of washes) density += coat[index] * absorbs[channel];
      passed[channel] = Math.exp(-density);
    }
    const least = Math.min(passed[0], passed[1], passed[2], 0.999);
    const beneath = mix(Math.exp(-INK_STRENGTH * survey.ink[index]), 1, BODY);
    for (let channel = 0; channel < 3; channel++) {
      pixel[channel] = (paper[channel] * beneath * (passed[channel] - least)) / (1 - least);
    }
    pixel[ALPHA] = 255 * (1 - least);
  });
}
