/** Lets a progress state reach the screen before synchronous work blocks the JavaScript thread. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve => {
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  });
}
