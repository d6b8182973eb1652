import type { Look } from '@mistleaf/almanac/paintings/look';
import { LIGHTS } from '@mistleaf/almanac/sky/light';
import { SEASONS } from '@mistleaf/almanac/solarTerms/season';
import { CONDITIONS } from '@mistleaf/almanac/weather/weatherDay';

const WORDS: readonly string[] = [...SEASONS, ...CONDITIONS, ...LIGHTS];
/** The phase in degrees, when a look names none. */
const GIBBOUS_MOON = 140;

/** Names for several looks at once. */
const SETS: Record<string, string[]> = {
  all: SEASONS.flatMap((season) =>
    ['day', 'night'].flatMap((light) =>
      CONDITIONS.map((condition) => `${season}-${condition}-${light}`),
    ),
  ),
  tour: [
    ...SEASONS,
    'spring-cloudy',
    'rain',
    'snow',
    'autumn-fog',
    'spring-dawn-310',
    'autumn-dusk-50',
    'night-180',
    'snow-night',
  ],
};

function isPhase(word: string): boolean {
  return /^\d+$/.test(word) && Number(word) <= 360;
}

function lookCalled(name: string): Look {
  const words = name.split('-');
  const unknown = words.find((word) => !WORDS.includes(word) && !isPhase(word));
  if (unknown !== undefined) {
    throw new Error(`"${unknown}" is not a moon phase in degrees, nor one of ${WORDS.join(', ')}`);
  }
  const named = (word: string): boolean => words.includes(word);
  return {
    season: SEASONS.find(named) ?? (named('snow') ? 'winter' : 'summer'),
    condition: CONDITIONS.find(named) ?? 'clear',
    light: LIGHTS.find(named) ?? 'day',
    moonPhase: Number(words.find(isPhase) ?? GIBBOUS_MOON),
  };
}

/** Reads a list such as `spring,autumn-rain,night-90`. What is left out is a clear summer's day. */
export function looksCalled(list: string): Look[] {
  return list
    .split(',')
    .flatMap((name) => SETS[name] ?? [name])
    .map(lookCalled);
}
