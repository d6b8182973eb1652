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
    ochre: '#e2d0b8',
    indigo: '#98b6b2',
    meadow: '#c0da98',
    thicket: '#9acca4',
    stone: '#f6fcf0',
    distance: '#ebf4f5',
  },
  summer: {
    ochre: '#e2dac8',
    indigo: '#7ca2b8',
    meadow: '#90bea8',
    thicket: '#78aab8',
    stone: '#e8f4f8',
    distance: '#d6e7f6',
  },
  autumn: {
    ochre: '#e2bc98',
    indigo: '#9cacb8',
    meadow: '#e6c494',
    thicket: '#dcae8c',
    stone: '#fef6ec',
    distance: '#f3f4f7',
  },
  winter: {
    ochre: '#ebe5e0',
    indigo: '#98aaba',
    meadow: '#eaeae8',
    thicket: '#d6dee2',
    stone: '#f1f6fd',
    distance: '#e6eef7',
  },
};

function thicknessesOf({ ochre, indigo, turf, solid, nearness, ink }: Survey): Record<Part, Plate> {
  const lush = softOf((_, x, y) => smooth(-0.3, 0.35, fractal(x / 260 + 2, y / 190)));
  const far = softOf((index) => smooth(0.6, 0.25, nearness[index]));
  const painted = softOf((index) => clamp(solid[index]) * smooth(0, 0.16, ink[index]));
  // Colour is kept off heavy ink, which it would only muddy.
  const grass = softOf((index) => clamp(turf[index]) * mix(1, 0.7, smooth(0.25, 0.9, ink[index])));
  return {
    ochre,
    indigo,
    meadow: softOf((index) => grass[index] * (1 - lush[index])),
    thicket: softOf((index) => grass[index] * lush[index]),
    stone: softOf((index) => painted[index] * (1 - far[index])),
    distance: softOf((index) => painted[index] * far[index]),
  };
}

/**
 * A season's transparent colour. The phone cannot multiply, so the alpha takes away as much light
 * as the most absorbed channel loses, and the colour gives back what the other two should keep.
 */
export function seasonWash(survey: Survey, season: Season): Picture {
  const coats = thicknessesOf(survey);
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
    const beneath = Math.exp(-INK_STRENGTH * survey.ink[index]);
    for (let channel = 0; channel < 3; channel++) {
      pixel[channel] = (paper[channel] * beneath * (passed[channel] - least)) / (1 - least);
    }
    pixel[ALPHA] = 255 * (1 - least);
  });
}
