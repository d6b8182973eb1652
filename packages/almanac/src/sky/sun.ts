import {
  Body,
  Equator,
  Horizon,
  HourAngle,
  Observer,
  SearchAltitude,
  SearchHourAngle,
  type AstroTime,
  type FlexibleDateTime,
} from 'astronomy-engine';

import type { Day } from '../days/day';
import { instantOf, wallClockAt } from '../days/wallClock';
import type { Coordinates } from '../places/place';
import type { Light } from './light';

/** A sunrise or sunset is null on the day that the midnight sun ends or begins. */
export type SunTimes =
  | { kind: 'risesAndSets'; sunrise: Date | null; sunset: Date | null }
  | { kind: 'upAllDay' }
  | { kind: 'downAllDay' };

/** In degrees. The sun's rim shows while its centre is this low: 16′ of radius, 34′ of refraction. */
const SUNRISE_ALTITUDE = -50 / 60;
const TWILIGHT_ALTITUDE = -6;

const RISING = 1;
const SETTING = -1;

/** By the device's clock, for when no place is known. */
const DEFAULT_DAYLIGHT = { fromHour: 6, untilHour: 18 };

function observerAt({ lat, lon }: Coordinates): Observer {
  return new Observer(lat, lon, 0);
}

function sunAltitude(instant: FlexibleDateTime, observer: Observer): number {
  const { ra, dec } = Equator(Body.Sun, instant, observer, true, true);
  return Horizon(instant, observer, ra, dec).altitude;
}

/** Looks half a day back from noon for the sunrise, or half a day on for the sunset. */
function crossing(direction: number, noon: AstroTime, observer: Observer): Date | null {
  const days = direction === RISING ? -0.5 : 0.5;
  return SearchAltitude(Body.Sun, observer, direction, noon, days, SUNRISE_ALTITUDE)?.date ?? null;
}

/**
 * The sunrise and sunset around the place's solar noon that falls on the device's `day`. So the
 * sunrise always comes first, even if the sun sets after midnight or the place is in another zone.
 */
export function sunTimesOn(day: Day, place: Coordinates): SunTimes {
  const observer = observerAt(place);
  const noon = SearchHourAngle(Body.Sun, observer, 0, instantOf(wallClockAt(day, '00:00'))).time;
  if (sunAltitude(noon, observer) < SUNRISE_ALTITUDE) return { kind: 'downAllDay' };

  const sunrise = crossing(RISING, noon, observer);
  const sunset = crossing(SETTING, noon, observer);
  return sunrise || sunset ? { kind: 'risesAndSets', sunrise, sunset } : { kind: 'upAllDay' };
}

function lightByClock(instant: Date): Light {
  const hour = instant.getHours();
  return hour >= DEFAULT_DAYLIGHT.fromHour && hour < DEFAULT_DAYLIGHT.untilHour ? 'day' : 'night';
}

export function lightAt(instant: Date, place: Coordinates | null): Light {
  if (!place) return lightByClock(instant);

  const observer = observerAt(place);
  const altitude = sunAltitude(instant, observer);
  if (altitude >= SUNRISE_ALTITUDE) return 'day';
  if (altitude < TWILIGHT_ALTITUDE) return 'night';

  const hoursSinceNoon = HourAngle(Body.Sun, instant, observer);
  return hoursSinceNoon < 12 ? 'dusk' : 'dawn';
}
