import { firstSettings, type Settings } from '@mistleaf/almanac/settings/settings';
import type { Services } from '@mistleaf/mobile/src/services/services';
import { createRecords } from '@mistleaf/mobile/src/state/records';
import { EMPTY_TABLES, keyOf, type Tables } from '@mistleaf/mobile/src/state/tables';

export interface Seed {
  /** Replaces all that is saved. Without it, what is saved is kept. */
  tables?: Partial<Tables>;
  settings: Partial<Settings>;
  forgetForecast?: boolean;
}

/** Saves records the way the app does, for the app to find when it starts. */
export async function seedStorage({ storage, habits }: Services, seed: Seed): Promise<void> {
  const records = createRecords(storage, firstSettings(habits));
  await records.load();
  if (records.getState().status !== 'ready') return;
  if (seed.tables) await records.replaceAll({ ...EMPTY_TABLES, ...seed.tables });
  if (seed.forgetForecast) {
    records.remove('forecasts', ...records.rows('forecasts').map((row) => keyOf('forecasts', row)));
  }
  records.changeSettings(seed.settings);
  await records.save();
}
