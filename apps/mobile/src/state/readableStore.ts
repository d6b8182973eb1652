import type { StoreApi } from 'zustand';

/** A store that anyone can follow, and that changes only through its own methods. */
export type ReadableStore<State> = Omit<StoreApi<State>, 'setState'>;
