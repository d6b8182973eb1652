import { en } from '../../locales/en';
import { counted } from '../../locales/en/counted';
import type { Tables } from '../../state/tables';

/** The tables whose rows a user would count. */
export const TALLIED = ['events', 'todos', 'timetables', 'stamps', 'sightings', 'cards'] as const;

/** As in ["12 events", "1 to-do"]. Empty tables are left out. */
export function tallyOf(tables: Tables): string[] {
  return TALLIED.filter((table) => tables[table].length > 0).map((table) =>
    counted(tables[table].length, en.backup.tables[table].one),
  );
}
