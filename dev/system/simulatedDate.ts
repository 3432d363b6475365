import { DAY_MS } from '@tactwell/core/time';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export const dateState = createStore(persist(() => ({ offsetDays: 0 }), { name: 'simulatedDate' }));

export function getSimulatedDate(): Date {
  return new Date(Date.now() + dateState.getState().offsetDays * DAY_MS);
}
