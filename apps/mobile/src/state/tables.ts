import { DailyPageSchema, SightingSchema } from '@mistleaf/almanac/dailyPage/dailyPage';
import { InstantSchema } from '@mistleaf/almanac/days/schemas';
import { EventSchema } from '@mistleaf/almanac/events/event';
import { HolidaySchema } from '@mistleaf/almanac/holidays/holiday';
import { IdSchema } from '@mistleaf/almanac/records/fields';
import { SettingsSchema } from '@mistleaf/almanac/settings/settings';
import { StampSchema } from '@mistleaf/almanac/stamps/stamp';
import { ClassSlotSchema, TimetableSchema } from '@mistleaf/almanac/timetables/timetable';
import { TodoSchema } from '@mistleaf/almanac/todos/todo';
import { ForecastSchema } from '@mistleaf/almanac/weather/forecast';
import * as v from 'valibot';

import { CardSchema } from './card';

/** Everything that the app saves. A change here is a change of format: see docs/formats.md. */
export const ROW_SCHEMAS = {
  settings: SettingsSchema,
  events: EventSchema,
  todos: TodoSchema,
  stamps: StampSchema,
  timetables: TimetableSchema,
  slots: ClassSlotSchema,
  pages: DailyPageSchema,
  sightings: SightingSchema,
  cards: CardSchema,
  bests: v.object({ game: IdSchema, score: v.pipe(v.number(), v.finite()) }),
  widgetChoices: v.object({ widgetId: v.number(), timetableId: IdSchema }),
  forecasts: ForecastSchema,
  holidayYears: v.object({
    region: v.string(),
    year: v.number(),
    holidays: v.array(HolidaySchema),
    fetchedAt: InstantSchema,
  }),
};

export type TableName = keyof typeof ROW_SCHEMAS;

export type Row<Name extends TableName> = v.InferOutput<(typeof ROW_SCHEMAS)[Name]>;

export type Tables = { [Name in TableName]: readonly Row<Name>[] };

/** The key in a table that holds one row. */
const ONLY = 'only';

const KEY_READERS: { [Name in TableName]: (row: Row<Name>) => string } = {
  settings: () => ONLY,
  events: ({ id }) => id,
  todos: ({ id }) => id,
  stamps: ({ date }) => date,
  timetables: ({ id }) => id,
  slots: ({ id }) => id,
  pages: ({ date }) => date,
  sightings: ({ paintingId }) => `${paintingId}`,
  cards: ({ id }) => id,
  bests: ({ game }) => game,
  widgetChoices: ({ widgetId }) => `${widgetId}`,
  forecasts: () => ONLY,
  holidayYears: ({ region, year }) => `${region}-${year}`,
};

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];

export function keyOf<Name extends TableName>(table: Name, row: Row<Name>): string {
  return KEY_READERS[table](row);
}

/** Each changed row takes the place of the row with its key, or else goes at the end. */
export function merged<Name extends TableName>(
  table: Name,
  rows: readonly Row<Name>[],
  changed: readonly Row<Name>[],
): Row<Name>[] {
  const readKey = KEY_READERS[table];
  const unplaced = new Map(changed.map((row) => [readKey(row), row]));
  const updated = rows.map((row) => {
    const newer = unplaced.get(readKey(row));
    if (newer) unplaced.delete(readKey(row));
    return newer ?? row;
  });
  return [...updated, ...unplaced.values()];
}

/** Builds every table from a function that gives one table's rows. */
export function tablesFrom(
  rowsOf: <Name extends TableName>(table: Name) => readonly Row<Name>[],
): Tables {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, rowsOf(table)])) as Tables;
}

export const EMPTY_TABLES = tablesFrom(() => []);
