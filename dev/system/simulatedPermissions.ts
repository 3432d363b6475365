import { createStore } from 'zustand/vanilla';
import type { Permissions } from '@/services/Permissions';

export const permissionState = createStore(() => ({
  microphone: true,
  mediaLibrary: true,
  settingsOpenCount: 0,
}));

export const simulatedPermissions: Permissions = {
  requestPermission: (name) => Promise.resolve(permissionState.getState()[name]),
  openSystemSettings() {
    permissionState.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
    return Promise.resolve();
  },
};
