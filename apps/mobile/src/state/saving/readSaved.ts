import * as v from 'valibot';

import type { Entry, Storage } from '../../services/storage';
import { keyOf, ROW_SCHEMAS, tablesFrom, type Row, type TableName, type Tables } from '../tables';
import { FORMAT, generationOf, inBatches, NewerFormatError, ROOT_KEY, storageKey } from './layout';

export interface Saved {
  generation: number;
  /** False on the first run, and when the root was lost. */
  hasRoot: boolean;
  tables: Tables;
  /** The text of each row that could not be read, by its storage key. */
  damaged: Map<string, string>;
}

const JsonText = v.pipe(v.string(), v.parseJson());
const NewerRootSchema = v.object({ format: v.pipe(v.number(), v.gtValue(FORMAT)) });
const RootSchema = v.object({ format: v.literal(FORMAT), generation: v.number() });

async function readRoot(storage: Storage): Promise<{ generation: number } | null> {
  const [entry] = await storage.read([ROOT_KEY]);
  const root = v.safeParse(JsonText, entry?.[1]).output;
  if (v.is(NewerRootSchema, root)) throw new NewerFormatError();
  return v.is(RootSchema, root) ? root : null;
}

/** Without a root, rows are trusted only if they all belong to one generation. */
function onlyGeneration(keys: readonly string[]): number {
  const [generation = 1, another] = new Set(keys.map(generationOf).filter((one) => one !== null));
  if (another !== undefined)
    throw new Error('The root is lost, and several generations are saved.');
  return generation;
}

function parseRow<Name extends TableName>(table: Name, text: string): Row<Name> | null {
  const result = v.safeParse(ROW_SCHEMAS[table], v.safeParse(JsonText, text).output);
  return result.success ? result.output : null;
}

/** Reads and validates everything. It never writes, and it rejects if any read fails. */
export async function readSaved(storage: Storage): Promise<Saved> {
  const root = await readRoot(storage);
  const keys = await storage.keys();
  const generation = root?.generation ?? onlyGeneration(keys);

  const entries: Entry[] = [];
  for (const batch of inBatches(keys.filter((key) => generationOf(key) === generation))) {
    entries.push(...(await storage.read(batch)));
  }

  const damaged = new Map<string, string>();
  const tables = tablesFrom(<Name extends TableName>(table: Name) => {
    const prefix = storageKey(generation, table, '');
    const rows: Row<Name>[] = [];
    for (const [key, text] of entries.filter((entry) => entry[0].startsWith(prefix))) {
      const row = parseRow(table, text);
      if (row && key === prefix + keyOf(table, row)) rows.push(row);
      else damaged.set(key, text);
    }
    return rows;
  });
  return { generation, hasRoot: root !== null, tables, damaged };
}
