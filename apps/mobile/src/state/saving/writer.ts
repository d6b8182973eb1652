import type { Entry, Storage } from '../../services/storage';
import { oneAtATime } from '../oneAtATime';
import { TABLE_NAMES, type Row, type TableName, type Tables } from '../tables';
import { generationOf, inBatches, rootEntry, rowEntry, storageKey } from './layout';
import type { Saved } from './readSaved';

export interface Writer {
  put<Name extends TableName>(table: Name, row: Row<Name>): void;
  remove(table: TableName, rowKey: string): void;
  /** Writes every waiting change. If it rejects, they wait for the next call. */
  flush(): Promise<void>;
  /** Writes the tables beside the ones in use, then switches to them in one write. */
  replaceAll(tables: Tables): Promise<void>;
}

/** The app's one write queue. It is made from a successful read, so nothing writes before one. */
export function createWriter(storage: Storage, saved: Saved): Writer {
  const inTurn = oneAtATime();
  const damaged = new Map(saved.damaged);
  let generation = saved.generation;
  /** The text to write under each key, or null to remove the key. */
  const waiting = new Map<string, string | null>(saved.hasRoot ? [] : [rootEntry(generation)]);

  function change(key: string, text: string | null): void {
    const damagedText = damaged.get(key);
    damaged.delete(key);
    if (damagedText !== undefined) change(`${key}~damaged`, damagedText);
    waiting.set(key, text);
  }

  async function writeAll(entries: Entry[]): Promise<void> {
    for (const batch of inBatches(entries)) await storage.write(batch);
  }

  async function removeAll(keys: string[]): Promise<void> {
    for (const batch of inBatches(keys)) await storage.remove(batch);
  }

  // Writes go before removals, so a save that is cut short leaves a row too many, never too few.
  async function flush(): Promise<void> {
    const changes = [...waiting];
    await writeAll(changes.filter((entry): entry is Entry => entry[1] !== null));
    await removeAll(changes.filter(([, text]) => text === null).map(([key]) => key));
    for (const [key, text] of changes) {
      if (waiting.get(key) === text) waiting.delete(key);
    }
  }

  async function removeOtherGenerations(): Promise<void> {
    const rowKeys = (await storage.keys()).filter((key) => generationOf(key) !== null);
    await removeAll(rowKeys.filter((key) => generationOf(key) !== generation));
  }

  async function replaceAll(tables: Tables): Promise<void> {
    const next = generation + 1;
    await flush();
    await removeOtherGenerations();
    for (const table of TABLE_NAMES) {
      await writeAll(tables[table].map((row) => rowEntry(next, table, row)));
    }
    await storage.write([rootEntry(next)]);
    generation = next;
    // The switch has happened. Old rows that outlive this are removed by the next replacement.
    await Promise.allSettled([removeOtherGenerations()]);
    waiting.clear();
  }

  return {
    put: (table, row) => change(...rowEntry(generation, table, row)),
    remove: (table, rowKey) => change(storageKey(generation, table, rowKey), null),
    flush: () => inTurn(flush),
    replaceAll: (tables) => inTurn(() => replaceAll(tables)),
  };
}
