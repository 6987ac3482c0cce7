/** A timer with at most one pending callback: starting it again cancels the previous one. */
export function createTimer() {
  let timeoutId: ReturnType<typeof setTimeout> | null = null;

  function cancel() {
    if (timeoutId !== null) {
      clearTimeout(timeoutId);
      timeoutId = null;
    }
  }

  function start(delayMs: number, callback: () => void) {
    cancel();
    timeoutId = setTimeout(callback, delayMs);
  }

  return { start, cancel };
}
