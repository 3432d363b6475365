import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppConfig } from '@/services/AppConfig';
import { logFailure } from '@/services/logging';
import type { StoreDependencies } from './StoreDependencies';

interface SystemState {
  config: AppConfig;
}

interface SystemActions {
  openLink: (url: string) => void;
  openSystemSettings: () => void;
}

export type SystemStore = StoreApi<SystemState & SystemActions>;

/** The build's configuration, and the pages that open outside the app's own screens. */
export function createSystemStore({ services, toast }: StoreDependencies): SystemStore {
  function reportFailure(opening: Promise<void>, target: string) {
    opening.catch((error: unknown) => {
      logFailure(`open ${target}`, error);
      toast.getState().showError(`Couldn’t open ${target}`);
    });
  }

  return createStore(() => ({
    config: services.config,
    openLink: (url) => reportFailure(services.openInAppBrowser(url), 'the link'),
    openSystemSettings: () =>
      reportFailure(services.permissions.openSystemSettings(), 'the phone’s settings'),
  }));
}
