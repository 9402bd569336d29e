import type { StoreApi } from 'zustand/vanilla';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
