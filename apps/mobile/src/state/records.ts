import type { Settings } from '@mistleaf/almanac/settings/settings';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { Storage } from '../services/storage';
import { oneAtATime } from './oneAtATime';
import type { ReadableStore } from './readableStore';
import { NewerFormatError } from './saving/layout';
import { readSaved } from './saving/readSaved';
import { createWriter, type Writer } from './saving/writer';
import {
  EMPTY_TABLES,
  keyOf,
  merged,
  ROW_SCHEMAS,
  type Row,
  type TableName,
  type Tables,
} from './tables';

export interface RecordsState {
  status: 'loading' | 'ready' | 'unreadable' | 'newer';
  tables: Tables;
  damagedCount: number;
  /** True while changes are in memory that storage has refused. */
  saveFailed: boolean;
}

/** Everything that is saved, held in memory. A change shows at once and is written behind. */
export interface Records extends ReadableStore<RecordsState> {
  /** Does nothing once it has succeeded. A failure shows in `status`. */
  load(): Promise<void>;
  rows<Name extends TableName>(table: Name): readonly Row<Name>[];
  settings(): Settings;
  /** Adds the rows, or replaces those with the same keys. */
  put<Name extends TableName>(table: Name, ...rows: Row<Name>[]): void;
  remove(table: TableName, ...keys: string[]): void;
  changeSettings(change: Partial<Settings>): void;
  /** Resolves once every change so far is written, or `saveFailed` is set. */
  save(): Promise<void>;
  /** All or nothing: if it rejects, the old data is whole. */
  replaceAll(tables: Tables): Promise<void>;
}

export function createRecords(storage: Storage, firstSettings: Settings): Records {
  const { setState, ...store } = createStore<RecordsState>(() => ({
    status: 'loading',
    tables: EMPTY_TABLES,
    damagedCount: 0,
    saveFailed: false,
  }));
  const inTurn = oneAtATime();
  let loadedWriter: Writer | null = null;

  function writer(): Writer {
    if (!loadedWriter) throw new Error('Nothing may be written until the saved data has loaded.');
    return loadedWriter;
  }

  function rows<Name extends TableName>(table: Name): readonly Row<Name>[] {
    return store.getState().tables[table];
  }

  function settings(): Settings {
    return rows('settings')[0] ?? firstSettings;
  }

  async function save(): Promise<void> {
    const [{ status }] = await Promise.allSettled([writer().flush()]);
    const saveFailed = status === 'rejected';
    if (saveFailed !== store.getState().saveFailed) setState({ saveFailed });
  }

  function showAndSave<Name extends TableName>(table: Name, newRows: Row<Name>[]): void {
    setState(({ tables }) => ({ tables: { ...tables, [table]: newRows } }));
    void save();
  }

  function put<Name extends TableName>(table: Name, ...changed: Row<Name>[]): void {
    // A row that would not load again is refused now, rather than lost at the next launch.
    const valid = changed.map((row) => v.parse(ROW_SCHEMAS[table], row));
    valid.forEach((row) => writer().put(table, row));
    showAndSave(table, merged(table, rows(table), valid));
  }

  function remove(table: TableName, ...keys: string[]): void {
    keys.forEach((key) => writer().remove(table, key));
    const kept = rows(table).filter((row) => !keys.includes(keyOf(table, row)));
    showAndSave(table, kept);
  }

  async function load(): Promise<void> {
    if (loadedWriter) return;
    try {
      const saved = await readSaved(storage);
      loadedWriter = createWriter(storage, saved);
      setState({ status: 'ready', tables: saved.tables, damagedCount: saved.damaged.size });
    } catch (error) {
      setState({ status: error instanceof NewerFormatError ? 'newer' : 'unreadable' });
      return;
    }
    // Saved at once, so that a later change of the phone's region cannot move a lunar birthday.
    if (rows('settings').length === 0) put('settings', firstSettings);
  }

  async function replaceAll(tables: Tables): Promise<void> {
    await writer().replaceAll(tables);
    setState({ tables, damagedCount: 0, saveFailed: false });
  }

  return {
    ...store,
    load: () => inTurn(load),
    rows,
    settings,
    put,
    remove,
    changeSettings: (change) => put('settings', { ...settings(), ...change }),
    save,
    replaceAll,
  };
}
