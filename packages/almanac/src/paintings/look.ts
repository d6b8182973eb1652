import * as v from 'valibot';

import { LIGHTS } from '../sky/light';
import { SEASONS } from '../solarTerms/season';
import { CONDITIONS } from '../weather/weatherDay';

export const LookSchema = v.object({
  season: v.picklist(SEASONS),
  condition: v.picklist(CONDITIONS),
  light: v.picklist(LIGHTS),
  /** In degrees, as seen: 0 is new, 90 is lit on the right, 180 is full, 270 is lit on the left. */
  moonPhase: v.pipe(v.number(), v.minValue(0), v.maxValue(360)),
});

/** Everything outside a painting that changes how it looks. */
export type Look = v.InferOutput<typeof LookSchema>;
