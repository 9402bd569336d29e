import { useStore } from 'zustand';
import type { AppData } from '../domain/schemas/appData';
import { useRuntime } from './useRuntime';

/** `selectValue` must return a primitive or a stored reference, not a new object. */
export function useAppData<Value>(
  selectValue: (data: AppData) => Value,
): Value {
  return useStore(useRuntime().store, selectValue);
}
