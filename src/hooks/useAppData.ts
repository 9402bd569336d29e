import { useStore } from 'zustand';
import type { AppData } from '../domain/schemas/appData';
import { useRuntime } from './useRuntime';

/** `selectValue` must return a primitive or a stored reference, not a new object. */
export function useAppData<Value>(
  selectValue: (data: AppData) => Value,
): Value {
  return useStore(useRuntime().store, selectValue);
}

/** Returns a function that reads the current data, for callbacks that run after it has changed. */
export function useAppDataReader(): () => AppData {
  return useRuntime().store.getState;
}
