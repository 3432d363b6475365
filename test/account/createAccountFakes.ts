import { vi } from 'vitest';

function createFakeKeychain() {
  const keychain = {
    token: null,
    readToken: vi.fn(async () => keychain.token),
    writeToken: vi.fn(async (token) => {
      keychain.token = token;
    }),
    deleteToken: vi.fn(async () => {
      keychain.token = null;
    }),
  };
  return keychain;
}

export function createAccountFakes() {
  const requestCredential = vi.fn(async () => ({ identityToken: 'identity-token' }));
  return {
    keychain: createFakeKeychain(),
    signInMethods: [{ provider: 'apple', requestCredential }],
  };
}
