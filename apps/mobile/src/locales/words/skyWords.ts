import { localDayOf, type Day } from '@mistleaf/almanac/days/day';
import { localTimeOf } from '@mistleaf/almanac/days/wallClock';
import { paintingOf } from '@mistleaf/almanac/paintings/catalogue';
import type { Look } from '@mistleaf/almanac/paintings/look';
import type { SunTimes } from '@mistleaf/almanac/sky/sun';

import { sky } from '../en/sky';
import type { Formats } from '../formats';
import { shortDate } from './dateWords';
import { dotted } from './dotted';

const NO_BREAK_SPACE = '\u00A0';

/** As in "Updated 7:02", with the date too when that was not today. */
export function updatedLabel(fetchedAt: Date, today: Day, formats: Formats): string {
  const day = localDayOf(fetchedAt);
  const time = formats.time(localTimeOf(fetchedAt)).replace(' ', NO_BREAK_SPACE);
  return sky.updated(day === today ? time : `${shortDate(day)}, ${time}`);
}

/** As in "Sunrise 7:47 · Sunset 17:30". */
export function sunLabel(sun: SunTimes, formats: Formats): string {
  if (sun.kind !== 'risesAndSets') return sky[sun.kind];
  return dotted(
    sun.sunrise && `${sky.sunrise} ${formats.time(localTimeOf(sun.sunrise))}`,
    sun.sunset && `${sky.sunset} ${formats.time(localTimeOf(sun.sunset))}`,
  );
}

/** What a screen reader says of a painting. */
export function paintingLabel(paintingId: number, { season, condition, light }: Look): string {
  const look = [sky.seasons[season], sky.conditions[condition], sky.lights[light]].join(', ');
  return `${paintingOf(paintingId).title.english}: ${look.toLowerCase()}`;
}
