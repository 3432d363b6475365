import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { IdentityCredential, SignInMethod } from '@/services/account/AccountServices';

function isCancellation(error: unknown): boolean {
  return error instanceof Object && 'code' in error && error.code === appleAuth.Error.CANCELED;
}

async function requestCredential(): Promise<IdentityCredential | null> {
  try {
    // The library generates the nonce, sends Apple its SHA-256 and returns the raw value.
    const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME],
    });
    if (identityToken === null) throw new Error('Apple returned a null identityToken');

    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken, nonce, authorizationCode, displayName };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

/** Null on Android, where Apple offers only a web flow. */
export const appleSignIn: SignInMethod | null = appleAuth.isSupported
  ? { provider: 'apple', requestCredential }
  : null;
