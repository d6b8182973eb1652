import { LIGHTS } from '../../sky/light';
import { SEASONS } from '../../solarTerms/season';
import { CONDITIONS } from '../../weather/weatherDay';
import type { Look } from '../look';

/** Every season, weather and light, under a full moon. */
export const EVERY_LOOK: Look[] = SEASONS.flatMap((season) =>
  CONDITIONS.flatMap((condition) =>
    LIGHTS.map((light) => ({ season, condition, light, moonPhase: 180 })),
  ),
);
