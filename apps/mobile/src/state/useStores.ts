import type { Day } from '@mistleaf/almanac/days/day';
import type { Settings } from '@mistleaf/almanac/settings/settings';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../services/services';
import type { Records } from './records';
import type { Stores } from './stores';
import type { TableName, Tables } from './tables';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('The stores are provided by <App>.');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}

/** For making changes. To show rows, and follow their changes, call `useTable`. */
export function useRecords(): Records {
  return useStores().records;
}

export function useTable<Name extends TableName>(table: Name): Tables[Name] {
  return useStore(useRecords(), ({ tables }) => tables[table]);
}

export function useSettings(): Settings {
  const records = useRecords();
  return useStore(records, records.settings);
}

export function useToday(): Day {
  return useStore(useStores().moment, ({ today }) => today);
}

/** Changes once a minute. */
export function useNow(): Date {
  return useStore(useStores().moment, ({ now }) => now);
}

export function useInFront(): boolean {
  return useStore(useStores().moment, ({ inFront }) => inFront);
}

/** Whether this screen can be seen: it is on top, and the app is in front. */
export function useOnShow(): boolean {
  const focused = useIsFocused();
  return useInFront() && focused;
}
