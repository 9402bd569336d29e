import { useCallback } from 'react';
import type { Runtime } from '../playback/Runtime';
import { logStorageError, StorageWriteError } from '../storage/storageErrors';
import { showToast } from './showToast';
import { useRuntime } from './useRuntime';

type ActionResult<Value> = { isSaved: true; value: Value } | { isSaved: false };

/**
 * Binds a synchronous `action` to the runtime. A failed write shows an
 * error; check `isSaved` before clearing a form or reporting success.
 */
export function useAction<Args extends unknown[], Value>(
  action: (runtime: Runtime, ...args: Args) => Value,
): (...args: Args) => ActionResult<Value> {
  const runtime = useRuntime();
  return useCallback(
    (...args) => {
      try {
        return { isSaved: true, value: action(runtime, ...args) };
      } catch (error) {
        logStorageError(runtime.services.logger, error);
        const messageKey =
          error instanceof StorageWriteError
            ? 'common.saveFailed'
            : 'common.invalidChange';
        showToast(runtime.i18n.t(messageKey), 'error');
        return { isSaved: false };
      }
    },
    [action, runtime],
  );
}

/** Binds `action` to the runtime, for a caller that logs and shows its errors itself. */
export function useBoundAction<Args extends unknown[], Value>(
  action: (runtime: Runtime, ...args: Args) => Value,
): (...args: Args) => Value {
  const runtime = useRuntime();
  return (...args) => action(runtime, ...args);
}
