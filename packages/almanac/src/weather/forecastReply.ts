import * as v from 'valibot';

import { DaySchema, WallClockSchema } from '../days/schemas';
import { dayPart, timePart, type Time, type WallClock } from '../days/wallClock';
import { CONDITIONS, type Condition, type WeatherDay } from './weatherDay';

/** The World Meteorological Organization's weather codes. */
const CODES: Record<Condition, number[]> = {
  clear: [0, 1],
  cloudy: [2, 3],
  rain: [51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 80, 81, 82, 95, 96, 97, 99],
  snow: [71, 72, 73, 74, 75, 76, 77, 85, 86],
  fog: [45, 48],
};

/** It promises neither sun nor rain, and keeps the day's temperatures in view. */
const CONDITION_OF_UNKNOWN_CODE = 'cloudy';

const NumbersSchema = v.array(v.nullable(v.pipe(v.number(), v.finite())));

const SunTimesSchema = v.fallback(v.array(v.nullable(WallClockSchema)), []);

const ReplySchema = v.object({
  current: v.fallback(
    v.nullable(v.object({ time: v.optional(WallClockSchema), weather_code: v.number() })),
    null,
  ),
  daily: v.object({
    time: v.array(v.nullable(DaySchema)),
    weather_code: NumbersSchema,
    temperature_2m_min: NumbersSchema,
    temperature_2m_max: NumbersSchema,
    sunrise: SunTimesSchema,
    sunset: SunTimesSchema,
  }),
});

type Reply = v.InferOutput<typeof ReplySchema>;

function conditionOf(code: number): Condition | undefined {
  return CONDITIONS.find((condition) => CODES[condition].includes(code));
}

/** A daily code is that of the day's worst hour, so today takes the current one. */
function codeOfRow({ current, daily }: Reply, row: number): number | null {
  const dailyCode = daily.weather_code[row] ?? null;
  if (!current || !conditionOf(current.weather_code)) return dailyCode;

  const today = current.time ? dayPart(current.time) : daily.time[0];
  return daily.time[row] === today ? current.weather_code : dailyCode;
}

/** The format gives midnight for a sun that does not rise or set. */
function sunTime(moment: WallClock | null): Time | null {
  return moment && timePart(moment) !== '00:00' ? timePart(moment) : null;
}

function readRow(reply: Reply, row: number): WeatherDay | null {
  const { daily } = reply;
  const date = daily.time[row];
  const code = codeOfRow(reply, row);
  const tMin = daily.temperature_2m_min[row] ?? null;
  const tMax = daily.temperature_2m_max[row] ?? null;
  if (date === null || code === null || tMin === null || tMax === null) return null;

  return {
    date,
    condition: conditionOf(code) ?? CONDITION_OF_UNKNOWN_CODE,
    tMin,
    tMax,
    sunrise: sunTime(daily.sunrise[row]),
    sunset: sunTime(daily.sunset[row]),
  };
}

/**
 * Reads a reply in Open-Meteo's format, leaving out days that lack a code or a temperature.
 * Throws when no day is left, so that an empty reply never replaces a saved forecast.
 */
export function readForecastReply(json: unknown): WeatherDay[] {
  const parsed = v.safeParse(ReplySchema, json, { abortEarly: true });
  if (!parsed.success) throw new Error('The reply is not a forecast.');

  const reply = parsed.output;
  const days = reply.daily.time.flatMap((_, row) => readRow(reply, row) ?? []);
  if (days.length === 0) throw new Error('The forecast holds no complete day.');
  return days;
}
