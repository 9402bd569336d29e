import { useState } from 'react';

export interface Autosave<Value> {
  value: Value;
  isSaved: boolean;
  setValue(value: Value): void;
  /** Writes `value` if it is unsaved, and returns whether it is now stored. */
  flushValue(): boolean;
}

/**
 * Holds what the user types and stores each change. After a failed write, changes
 * stay in memory until `flushValue`, so the error does not show at every key.
 */
export function useAutosave<Value>(
  initialValue: Value,
  saveValue: (value: Value) => { isSaved: boolean },
): Autosave<Value> {
  const [state, setState] = useState({ value: initialValue, isSaved: true });

  function setValue(value: Value) {
    setState({ value, isSaved: state.isSaved && saveValue(value).isSaved });
  }

  function flushValue(): boolean {
    const isSaved = state.isSaved || saveValue(state.value).isSaved;
    setState({ ...state, isSaved });
    return isSaved;
  }

  return { ...state, setValue, flushValue };
}
