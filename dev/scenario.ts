import { integerBetween, WallClockSchema } from '@mistleaf/almanac/days/schemas';
import { SettingsSchema } from '@mistleaf/almanac/settings/settings';
import { CONDITIONS } from '@mistleaf/almanac/weather/weatherDay';
import * as v from 'valibot';

const ScenarioSchema = v.partial(
  v.object({
    now: WallClockSchema,
    weather: v.picklist([...CONDITIONS, 'offline']),
    /** A city's name, or `none`. */
    city: v.string(),
    data: v.picklist(['empty', 'sample', 'heavy']),
    /** How many events the heavy data has. */
    events: v.pipe(v.string(), v.toNumber(), integerBetween(0, 100_000)),
    theme: v.pipe(v.string(), v.toNumber(), SettingsSchema.entries.theme),
    show: v.literal('widgets'),
  }),
);

export type Scenario = v.InferOutput<typeof ScenarioSchema>;

/** Reads a query such as `?now=2027-10-14T21:00&weather=rain&city=Seoul&data=sample`. */
export function scenarioOf(query: string): Scenario {
  return v.parse(ScenarioSchema, Object.fromEntries(new URLSearchParams(query)));
}
