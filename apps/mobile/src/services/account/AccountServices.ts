import type { IdentityProvider, SessionRequest } from '@tactwell/core/api';

export type IdentityCredential = Omit<SessionRequest, 'provider'>;

export interface SignInMethod {
  provider: IdentityProvider;
  /** Shows the provider's sign-in. Resolves with null if the user cancels. */
  requestCredential(): Promise<IdentityCredential | null>;
}

/** The platform's secure storage for the session token. On iOS it outlives an uninstall. */
export interface Keychain {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface AccountServices {
  /** The methods that this device supports and this build is configured for. */
  signInMethods: SignInMethod[];
  keychain: Keychain;
}
