import type { Account } from '@tactwell/core/account';
import type { IdentityProvider } from '@tactwell/core/api';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { IdentityCredential, SignInMethod } from '@/services/account/AccountServices';
import { createAccountStorage } from '@/services/account/accountStorage';
import { readSessionToken } from '@/services/account/sessionToken';
import * as accountApi from '@/services/api/accountApi';
import { logFailure } from '@/services/logging';
import type { StoreDependencies } from '../StoreDependencies';

interface AccountState {
  account: Account | null;
  signInMethods: SignInMethod[];
  /** The provider of the sign-in in progress. */
  pendingProvider: IdentityProvider | null;
}

interface AccountActions {
  hydrateDeferred: () => Promise<void>;
  signIn: (method: SignInMethod) => Promise<void>;
  /** Signs out on the device whether or not the server can be reached. */
  signOut: () => Promise<void>;
  /** Resolves with whether the user is now signed out. If not, nothing has changed. */
  deleteAccount: () => Promise<boolean>;
}

export type AccountStore = StoreApi<AccountState & AccountActions>;

export function createAccountStore({ services, records, toast }: StoreDependencies): AccountStore {
  const { keychain, signInMethods } = services;
  const { showError, showSuccess } = toast.getState();
  const storage = createAccountStorage(records, keychain);

  function reportFailure(action: string, { isOffline = false } = {}) {
    const advice = isOffline ? 'Check your internet connection.' : 'Try again later.';
    showError(`Couldn’t ${action}. ${advice}`);
  }

  return createStore((set, get) => {
    async function startSession(provider: IdentityProvider, credential: IdentityCredential) {
      const displayName = await storage.resolveDisplayName(provider, credential.displayName);
      const request = { ...credential, provider, displayName };
      const result = await accountApi.createSession(services, request);
      if (result.type !== 'success') {
        reportFailure('sign in', { isOffline: result.type === 'unreachable' });
        return;
      }

      const { sessionToken, ...profile } = result.session;
      const account = { ...profile, provider };
      await storage.saveAccount(account, sessionToken);
      set({ account });
    }

    async function clearAccount() {
      await storage.clearAccount();
      set({ account: null });
    }

    return {
      account: null,
      signInMethods,
      pendingProvider: null,

      hydrateDeferred: async () => set({ account: await storage.loadAccount() }),

      async signIn(method) {
        if (get().pendingProvider !== null) return;
        set({ pendingProvider: method.provider });
        try {
          const credential = await method.requestCredential();
          if (credential) await startSession(method.provider, credential);
        } catch (error) {
          logFailure(`sign in with provider "${method.provider}"`, error);
          reportFailure('sign in');
        }
        set({ pendingProvider: null });
      },

      async signOut() {
        const sessionToken = await readSessionToken(keychain);
        await clearAccount();
        if (sessionToken !== null) await accountApi.deleteSession(services, sessionToken);
      },

      async deleteAccount() {
        const result = await accountApi.deleteAccount(services, await readSessionToken(keychain));
        if (result.type === 'success') {
          showSuccess('Account deleted');
        } else if (accountApi.isUnauthorized(result)) {
          showError('You were signed out. Sign in again to delete your account.');
        } else {
          reportFailure('delete your account', { isOffline: result.type === 'unreachable' });
          return false;
        }
        await clearAccount();
        return true;
      },
    };
  });
}
