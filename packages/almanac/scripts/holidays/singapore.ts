import {
  AngleFromSun,
  Body,
  Equator,
  Horizon,
  Observer,
  SearchMoonPhase,
  SearchRiseSet,
} from 'astronomy-engine';

import { addDays, type Day } from '../../src/days/day';
import { dayAtOffset, found } from '../skyDays';
import { daysOff, isSunday, lunarDay, withSubstitutes, type DayOff } from './dayOff';
import { goodFriday, libraryHolidays } from './libraryHolidays';

const SINGAPORE = new Observer(1.29, 103.85, 0);
const HOURS_FROM_UTC = 8;
const SUNRISE_HOUR = 7;
const SETTING = -1;

/** In degrees at sunset: the least with which Singapore counts a new crescent as seen. */
const CRESCENT = { altitude: 3, angleFromSun: 6.4 };
const FIRST_YEAR_OF_CRESCENT_RULE = 2022;

/** The day of its Islamic month on which each feast falls. */
const ISLAMIC_FEASTS: Record<string, number> = { 'Hari Raya Puasa': 1, 'Hari Raya Haji': 10 };

/** The moon's phase, in degrees, at the end of the fourteenth lunar day of its waning. */
const DEEPAVALI_PHASE = 348;

function isCrescentSeen(day: Day): boolean {
  const sunset = found(SearchRiseSet(Body.Sun, SINGAPORE, SETTING, new Date(day), 1));
  const { ra, dec } = Equator(Body.Moon, sunset, SINGAPORE, true, true);
  const { altitude } = Horizon(sunset, SINGAPORE, ra, dec, 'normal');
  return altitude >= CRESCENT.altitude && AngleFromSun(Body.Moon, sunset) >= CRESCENT.angleFromSun;
}

/** date-holidays follows Mecca, where a month often starts a day sooner than in Singapore. */
function islamicFeasts(year: number): DayOff[] {
  return libraryHolidays('SG', [year])
    .filter(({ name }) => name in ISLAMIC_FEASTS)
    .map(({ date, name }) => {
      const eveOfMonth = addDays(date, -ISLAMIC_FEASTS[name]);
      const isLater = year >= FIRST_YEAR_OF_CRESCENT_RULE && !isCrescentSeen(eveOfMonth);
      return { date: isLater ? addDays(date, 1) : date, name };
    });
}

/** The day whose sunrise falls in the last fourteenth day of a waning moon before November 17. */
function deepavali(year: number): Day {
  const end = found(SearchMoonPhase(DEEPAVALI_PHASE, new Date(`${year}-11-17`), -31));
  return dayAtOffset(end, HOURS_FROM_UTC - SUNRISE_HOUR);
}

export function singapore(years: number[]): DayOff[] {
  const holidays = years.flatMap((year) =>
    [
      daysOff('New Year’s Day', `${year}-01-01`),
      daysOff('Chinese New Year', lunarDay('chinese', year, 1, 1), 2),
      daysOff('Good Friday', goodFriday(year)),
      daysOff('Labour Day', `${year}-05-01`),
      daysOff('Vesak Day', lunarDay('chinese', year, 4, 15)),
      daysOff('National Day', `${year}-08-09`),
      daysOff('Deepavali', deepavali(year)),
      daysOff('Christmas Day', `${year}-12-25`),
      islamicFeasts(year),
    ].flat(),
  );
  return withSubstitutes(holidays, { isLost: ({ date }) => isSunday(date) });
}
