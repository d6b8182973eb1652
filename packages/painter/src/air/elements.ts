import type { Painters } from '../scenes/element';

export type AirElement = never;

export const AIR_PAINTERS: Painters<AirElement> = {};
