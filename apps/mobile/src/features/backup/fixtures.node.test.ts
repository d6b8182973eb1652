// The fixtures are what version 1 wrote. Every later release must open them, so never remake them.
import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { memoryStorage } from '../../../../../dev/standIns/memoryStorage';
import { aDevice } from './testing/aDevice';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const entries = Object.entries(JSON.parse(fixture('store-v1.json')));

/** The store's rows by table, read without the app's code. */
function writtenTables() {
  const tables = {};
  for (const [key, text] of entries) {
    const table = key.split('/')[2];
    if (table) tables[table] = [...(tables[table] ?? []), JSON.parse(text)];
  }
  return tables;
}

describe('version 1', () => {
  it('has all thirteen tables filled in its fixtures', () => {
    expect(Object.keys(writtenTables())).toHaveLength(13);
  });

  it('has a store that opens whole', async () => {
    const { records } = await aDevice({ storage: memoryStorage(entries) });
    expect(records.getState()).toMatchObject({ damagedCount: 0, tables: writtenTables() });
  });

  it('has a backup that restores whole', async () => {
    const device = await aDevice();
    await device.restore(await device.open(new Uint8Array(fixture('backup-v1.mistleaf'))));
    const tables = writtenTables();
    const cards = [{ ...tables.cards[0], photo: fixture('card-1.jpg').toString('base64') }];
    expect(await device.saved()).toMatchObject({ ...tables, cards });
  });
});
