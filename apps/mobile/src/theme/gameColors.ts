import type { Color } from './color';

/** Boards and pieces are objects, so they are the same in every theme. */
export const GAME_COLORS = {
  cardBack: '#2F4668',
  cardPattern: '#8497B3',
  night: '#1F2842',
  nightHollow: '#28324F',
  nightShade: '#3A4668',
  nightLine: '#7C86A3',
  lanternRim: '#C93A26',
  lanternSilk: '#EC6A35',
  lanternFlame: '#FFB55E',
  wood: '#DDBF8A',
  woodLine: '#6B5230',
  shell: '#E6E0D0',
  roofTile: '#37424A',
  roofRidge: '#93A0A3',
  plinth: '#A39C8D',
} as const satisfies Record<string, Color>;

/** The tile behind a moon, by its night of the month. They warm from indigo to seal red. */
export const MOON_GROUNDS: Record<number, Color> = {
  1: '#3A4668',
  3: '#34527C',
  5: '#2F5F6B',
  7: '#46614E',
  9: '#6A5B3A',
  11: '#5F4569',
  13: '#824254',
  15: '#A8322A',
};
