import { identityProviderSchema, type IdentityProvider } from '@tactwell/core/api';
import { createStore } from 'zustand/vanilla';
import type { IdentityCredential, SignInMethod } from '@/services/account/AccountServices';

export const SIGN_IN_OUTCOMES = ['Approve', 'Cancel', 'Fail'] as const;

/** What happens in the provider's dialog. */
export const signInState = createStore<{ outcome: (typeof SIGN_IN_OUTCOMES)[number] }>(() => ({
  outcome: 'Approve',
}));

/** Stands in for Apple's and Google's dialogs, with tokens that the development server signs. */
export function createTestSignInMethods(apiUrl: string): SignInMethod[] {
  async function requestCredential(provider: IdentityProvider) {
    const { outcome } = signInState.getState();
    if (outcome === 'Cancel') return null;
    if (outcome === 'Fail') throw new Error(`Simulated failure of provider "${provider}"`);

    const response = await fetch(`${apiUrl}/dev/identity-token`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ provider }),
    });
    const credential = (await response.json()) as IdentityCredential;
    return provider === 'apple' ? { ...credential, displayName: 'Sam Okoro' } : credential;
  }

  return identityProviderSchema.options.map((provider) => ({
    provider,
    requestCredential: () => requestCredential(provider),
  }));
}
