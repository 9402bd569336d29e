import { createContext, useContext } from 'react';
import type { Runtime } from '../playback/Runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

/** For the hooks in this directory. Screens use `useAction` and `useAsyncAction`. */
export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}
