import { useState } from 'react';
import type { Runtime } from '../playback/Runtime';
import { useRuntime } from './useRuntime';

interface AsyncActionOptions<Value> {
  /** Identifies a rejection in the log. */
  operation: string;
  onSuccess?(value: Value): void | Promise<void>;
  /** Shows the failure to the user. The error is already logged. */
  onError?(): void;
}

/** Binds an asynchronous `action` to the runtime. `startAction` does nothing while `isPending`. */
export function useAsyncAction<Args extends unknown[], Value>(
  action: (runtime: Runtime, ...args: Args) => Promise<Value>,
  { operation, onSuccess, onError }: AsyncActionOptions<Value>,
) {
  const runtime = useRuntime();
  const [isPending, setIsPending] = useState(false);

  function startAction(...args: Args): void {
    if (isPending) {
      return;
    }
    setIsPending(true);
    action(runtime, ...args)
      .finally(() => setIsPending(false))
      .then(onSuccess)
      .catch(error => {
        runtime.services.logger.logError(operation, error);
        onError?.();
      });
  }

  return { startAction, isPending };
}
