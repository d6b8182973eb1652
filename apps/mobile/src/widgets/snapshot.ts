import { agendaFor } from '@mistleaf/almanac/agenda/agendaFor';
import type { AgendaItem } from '@mistleaf/almanac/agenda/agendaItem';
import { notesOn, type DayNotes } from '@mistleaf/almanac/agenda/dayNotes';
import { localDayOf, type Day } from '@mistleaf/almanac/days/day';
import type { DayRange } from '@mistleaf/almanac/days/ranges';
import type { Settings } from '@mistleaf/almanac/settings/settings';
import type { WidgetInfo } from 'react-native-android-widget';

import { formatsFor, type Formats } from '../locales/formats';
import { cachedHolidays } from '../state/holidays';
import type { RecordsState } from '../state/records';
import type { Stores } from '../state/stores';
import { paletteOf, type Palette } from '../theme/palettes';

/** All that one widget is drawn from. Its views can use no hooks, so this is handed down. */
export interface Snapshot extends RecordsState, WidgetInfo {
  settings: Settings;
  palette: Palette;
  formats: Formats;
  now: Date;
  today: Day;
}

export interface SnapshotProps {
  snapshot: Snapshot;
}

export function snapshotOf({ records, services }: Stores, widget: WidgetInfo): Snapshot {
  const settings = records.settings();
  const now = services.clock.now();
  return {
    ...records.getState(),
    ...widget,
    settings,
    palette: paletteOf(settings.theme),
    formats: formatsFor(settings),
    now,
    today: localDayOf(now),
  };
}

/** Events and to-dos. Classes have two widgets of their own, and would crowd these out. */
export function plansIn(
  { tables, settings, today }: Snapshot,
  range: DayRange,
): Map<Day, AgendaItem[]> {
  const { events, todos } = tables;
  return agendaFor({ events, todos }, range, { lunarCalendar: settings.lunarCalendar, today });
}

export function notesFor({ tables, settings }: Snapshot, day: Day): DayNotes {
  const holidays = cachedHolidays(tables.holidayYears, settings.region, { from: day, to: day });
  return notesOn(day, { lunarCalendar: settings.lunarCalendar, holidays, stamps: [] });
}
