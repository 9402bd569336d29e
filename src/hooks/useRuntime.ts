import { createContext, useContext } from 'react';
import type { Playback } from '../playback/Playback';
import type { StateContext } from '../state/StateContext';

/** The objects that live as long as the process. */
export interface Runtime extends StateContext {
  playback: Playback;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}
