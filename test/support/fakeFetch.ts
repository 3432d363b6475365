import { vi } from 'vitest';

/** A `fetch` that is offline until a test gives it an implementation. */
export function createFakeFetch() {
  return vi.fn(async () => {
    throw new TypeError('Network request failed');
  });
}

/** Returns a `fetch` implementation that responds after `delayMs`, unless it is aborted first. */
export function respondWith(body, { status = 200, delayMs = 0 } = {}) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return (_url, { signal }) =>
    new Promise((resolve, reject) => {
      setTimeout(() => resolve(new Response(text, { status })), delayMs);
      signal.addEventListener('abort', () => reject(signal.reason));
    });
}
