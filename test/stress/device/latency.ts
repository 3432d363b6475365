import { vi } from 'vitest';

/** Longer than any fade, throttle or double tap window. */
const IDLE_TIME_MS = 600;
const MAX_SETTLE_TIME_MS = 60_000;

/** Makes fake services slow, so that a later action can overtake an earlier one. */
export function createLatency(random) {
  let callCount = 0;

  function waitRandomly(maxDelayMs) {
    return new Promise((resolve) => setTimeout(resolve, random.drawInteger(0, maxDelayMs)));
  }

  function delayFunction(operation, maxDelayMs = 4) {
    return async (...args) => {
      callCount++;
      await waitRandomly(maxDelayMs);
      const result = await operation(...args);
      await waitRandomly(maxDelayMs);
      return result;
    };
  }

  return {
    delayFunction,

    delayMethods(service, methodNames, maxDelayMs) {
      for (const name of methodNames) service[name] = delayFunction(service[name], maxDelayMs);
      return service;
    },

    async waitUntilIdle() {
      for (let elapsedMs = 0; elapsedMs < MAX_SETTLE_TIME_MS; elapsedMs += IDLE_TIME_MS) {
        const previousCallCount = callCount;
        await vi.advanceTimersByTimeAsync(IDLE_TIME_MS);
        if (callCount === previousCallCount) return;
      }
      throw new Error(`Services are still being called after ${MAX_SETTLE_TIME_MS} ms`);
    },
  };
}
