import { useCallback } from 'react';
import type { StateContext } from '../state/StateContext';
import { StorageWriteError } from '../storage/StorageWriteError';
import { showToast } from './showToast';
import { useRuntime } from './useRuntime';

type ActionResult<Value> = { isSaved: true; value: Value } | { isSaved: false };

/**
 * Binds a synchronous `action` to the app's state. A failed write shows an
 * error; check `isSaved` before clearing a form or reporting success.
 */
export function useAction<Args extends unknown[], Value>(
  action: (context: StateContext, ...args: Args) => Value,
): (...args: Args) => ActionResult<Value> {
  const runtime = useRuntime();
  return useCallback(
    (...args) => {
      try {
        return { isSaved: true, value: action(runtime, ...args) };
      } catch (error) {
        if (!(error instanceof StorageWriteError)) {
          throw error;
        }
        showToast(runtime.i18n.t('common.saveFailed'), 'error');
        return { isSaved: false };
      }
    },
    [action, runtime],
  );
}
