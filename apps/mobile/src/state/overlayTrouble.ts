import { createStore, useStore, type StoreApi } from 'zustand';

import type { Stores } from './stores';
import { useStores } from './useStores';

/** Why the phone's calendar is not on show, though the user asked for it. */
type OverlayTrouble = 'refused' | 'unreadable' | null;

const troubles = new WeakMap<Stores, StoreApi<OverlayTrouble>>();

/** One screen may meet the trouble and another explain it, so they share it. It is never saved. */
export function overlayTroubleOf(stores: Stores): StoreApi<OverlayTrouble> {
  const trouble = troubles.get(stores) ?? createStore<OverlayTrouble>(() => null);
  troubles.set(stores, trouble);
  return trouble;
}

export function useOverlayTrouble(): OverlayTrouble {
  return useStore(overlayTroubleOf(useStores()));
}
