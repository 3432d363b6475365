import type { IdentityProvider } from '@tactwell/core/api';

export const PROVIDER_NAMES: Record<IdentityProvider, string> = {
  apple: 'Apple',
  google: 'Google',
};
