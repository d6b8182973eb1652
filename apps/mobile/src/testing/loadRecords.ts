import { firstSettings } from '@mistleaf/almanac/settings/settings';
import { habitsIn } from '@mistleaf/almanac/testing/records';

import type { Storage } from '../services/storage';
import { createRecords, type Records } from '../state/records';

/** The records, as a launch in that country would load them. */
export async function loadRecords(storage: Storage, country = 'KR'): Promise<Records> {
  const records = createRecords(storage, firstSettings(habitsIn(country)));
  await records.load();
  return records;
}
