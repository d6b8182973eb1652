import type { Painters } from '../scenes/element';

export type FigureElement = never;

export const FIGURE_PAINTERS: Painters<FigureElement> = {};
