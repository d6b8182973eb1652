import type { Entry } from '../../services/storage';
import { keyOf, type Row, type TableName } from '../tables';

/** The version of the stored data and of backups. */
export const FORMAT = 1;

/** Names the format, and the generation of rows that is in use. */
export const ROOT_KEY = 'mistleaf/root';

export class NewerFormatError extends Error {}

export function rootEntry(generation: number): Entry {
  return [ROOT_KEY, JSON.stringify({ format: FORMAT, generation })];
}

export function storageKey(generation: number, table: TableName, rowKey: string): string {
  return `mistleaf/${generation}/${table}/${rowKey}`;
}

export function rowEntry<Name extends TableName>(
  generation: number,
  table: Name,
  row: Row<Name>,
): Entry {
  return [storageKey(generation, table, keyOf(table, row)), JSON.stringify(row)];
}

/** Null for a key that is not a row's. */
export function generationOf(key: string): number | null {
  const match = /^mistleaf\/(\d+)\//.exec(key);
  return match ? Number(match[1]) : null;
}

/** AsyncStorage's `multiGet` takes time by the square of its keys, and it refuses an empty list. */
const BATCH_SIZE = 200;

export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batch) =>
    items.slice(batch * BATCH_SIZE, (batch + 1) * BATCH_SIZE),
  );
}
