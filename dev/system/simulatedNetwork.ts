import { createStore } from 'zustand/vanilla';

export const networkState = createStore(() => ({ isOnline: true }));

/** The browser's `fetch`. While offline, it rejects as React Native's does. */
export function fetchIfOnline(url: string, init: RequestInit): Promise<Response> {
  return networkState.getState().isOnline
    ? fetch(url, init)
    : Promise.reject(new TypeError('Network request failed'));
}
