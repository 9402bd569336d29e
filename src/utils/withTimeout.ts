/** Rejects when `promise` has not settled after `timeoutMs`. It does not cancel the operation. */
export function withTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`Timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timeout)).then(resolve, reject);
  });
}
