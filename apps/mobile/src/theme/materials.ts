import type { Color } from './color';

/** Things that are the same in every theme, because they are objects rather than interface. */
export const MATERIALS = {
  binding: '#26241F',
  bindingEdge: '#141310',
  brass: '#E6CF93',
  brassShade: '#8A6C2F',
  sealRed: '#A8322A',
  sealPaper: '#FBF5E6',
  paintingPaper: '#F1EBDA',
  paintingInk: '#22201C',
  moonlight: '#EDD9A3',
  slate: '#615A58',
  water: '#A9B4B6',
  soot: '#0B0A0C',
  shadow: '#1A1408',
  highlight: '#FFFFFF',
  scrim: '#14120E8C',
} as const satisfies Record<string, Color>;
