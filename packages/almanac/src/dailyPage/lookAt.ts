import { localDayOf } from '../days/day';
import type { Look } from '../paintings/look';
import type { Coordinates } from '../places/place';
import { moonPhaseAt } from '../sky/moon';
import { lightAt } from '../sky/sun';
import { seasonOf } from '../solarTerms/season';
import { termOn } from '../solarTerms/solarTerms';
import type { Condition } from '../weather/weatherDay';

export function lookAt(now: Date, place: Coordinates | null, condition: Condition): Look {
  return {
    season: seasonOf(termOn(localDayOf(now)).longitude, place),
    condition,
    light: lightAt(now, place),
    moonPhase: moonPhaseAt(now, place),
  };
}
