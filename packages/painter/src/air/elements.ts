import type { Painters } from '../scenes/element';
import { type Haze, type MistBand, paintHaze, paintMist } from './mist';

export type AirElement = MistBand | Haze;

export const AIR_PAINTERS: Painters<AirElement> = { mist: paintMist, haze: paintHaze };
