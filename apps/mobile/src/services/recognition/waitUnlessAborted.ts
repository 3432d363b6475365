/** Resolves with true after `durationMs`, or with false as soon as `signal` is aborted. */
export function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<boolean> {
  if (signal.aborted) return Promise.resolve(false);

  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, durationMs);
    signal.addEventListener('abort', finishWait);

    function finishWait() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve(!signal.aborted);
    }
  });
}
