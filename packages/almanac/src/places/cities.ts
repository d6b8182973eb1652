import { AREAS, CITY_ROWS } from './generated/cityList';
import type { Coordinates, Place } from './place';
import { plainWords } from './plainWords';

export interface City extends Place {
  country: string;
  /** Its state or province: given in the largest countries, and wherever two cities share a name. */
  province: string | null;
}

interface Entry {
  city: City;
  /** Each way to spell the name, as plain words run together. */
  spellings: string[];
  /** The plain words of its province and country, and their abbreviations. */
  areaWords: string[];
}

/** One way to read a search: the start names the city, and the rest says where it is. */
interface Reading {
  name: string;
  area: string[];
}

type Match = (entry: Entry) => boolean;

/** Longer than any city with its province and country. */
const LONGEST_SEARCH = 120;

const RADIANS_PER_DEGREE = Math.PI / 180;

let entries: Entry[] | undefined;

function readEntries(): Entry[] {
  const areas = AREAS.split('\n').map((row) => {
    const [country, province, words] = row.split('|');
    return { country, province: province || null, areaWords: words.split(' ') };
  });
  return CITY_ROWS.map((row) => {
    const [label, lat, lon, areaIndex, spellings] = row.split('|');
    const { country, province, areaWords } = areas[Number(areaIndex)];
    return {
      city: { label, lat: Number(lat), lon: Number(lon), country, province },
      spellings: spellings ? spellings.split(' ') : [label.toLowerCase()],
      areaWords,
    };
  });
}

function largestFirst(): Entry[] {
  entries ??= readEntries();
  return entries;
}

/** The word "city" is let through, as in "Taipei City". */
function liesIn({ areaWords }: Entry, area: string[]): boolean {
  return area.every(
    (typed) => typed === 'city' || areaWords.some((word) => word.startsWith(typed)),
  );
}

function wholeName({ name, area }: Reading): Match {
  return (entry) => entry.spellings.includes(name) && liesIn(entry, area);
}

function startOfName({ name, area }: Reading): Match {
  return (entry) =>
    entry.spellings.some((spelling) => spelling.startsWith(name)) && liesIn(entry, area);
}

function partOfName(name: string): Match {
  return ({ spellings }) => spellings.some((spelling) => spelling.includes(name));
}

function wholeArea(words: string[]): Match {
  return ({ areaWords }) => words.every((word) => areaWords.includes(word));
}

/** The reading that gives most words to the name comes first. */
function readingsOf(words: string[]): Reading[] {
  return words
    .map((_, last) => ({ name: words.slice(0, last + 1).join(''), area: words.slice(last + 1) }))
    .reverse();
}

function entriesMatching(words: string[]): Entry[] {
  const candidates = largestFirst().filter(partOfName(words[0]));
  const byName = readingsOf(words)
    .flatMap((reading) => [wholeName(reading), startOfName(reading)])
    .flatMap((match) => candidates.filter(match));
  const byArea = largestFirst().filter(wholeArea(words));
  const byPartOfName = candidates.filter(partOfName(words.join('')));
  return [...new Set([...byName, ...byArea, ...byPartOfName])];
}

/**
 * Finds a city by its name, which a province or country may follow, or the cities of a province
 * or country. The best match comes first, and among equals the largest.
 */
export function searchCities(text: string, limit: number): City[] {
  const search = text.trim().slice(0, LONGEST_SEARCH);
  const words = plainWords(search);
  if (search !== '' && words.length === 0) return [];

  const matches = search === '' ? largestFirst() : entriesMatching(words);
  return matches.slice(0, limit).map(({ city }) => city);
}

/** The cosine of the angle between two places, seen from the Earth's centre: 1 when they meet. */
function closeness(one: Coordinates, other: Coordinates): number {
  const oneLat = one.lat * RADIANS_PER_DEGREE;
  const otherLat = other.lat * RADIANS_PER_DEGREE;
  const lonApart = (one.lon - other.lon) * RADIANS_PER_DEGREE;
  return (
    Math.sin(oneLat) * Math.sin(otherLat) +
    Math.cos(oneLat) * Math.cos(otherLat) * Math.cos(lonApart)
  );
}

export function nearestCity(coordinates: Coordinates): City {
  return largestFirst()
    .map(({ city }) => ({ city, closeness: closeness(city, coordinates) }))
    .reduce((nearest, next) => (next.closeness > nearest.closeness ? next : nearest)).city;
}
