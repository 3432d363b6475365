import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  type: 'success' | 'error';
  message: string;
}

interface ToastState {
  /** The newest toast. It replaces any that is still shown. */
  toast: Toast | null;
}

interface ToastActions {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
  dismissToast: () => void;
}

export type ToastStore = StoreApi<ToastState & ToastActions>;

export function createToastStore(): ToastStore {
  return createStore((set) => ({
    toast: null,
    showSuccess: (message) => set({ toast: { type: 'success', message } }),
    showError: (message) => set({ toast: { type: 'error', message } }),
    dismissToast: () => set({ toast: null }),
  }));
}
