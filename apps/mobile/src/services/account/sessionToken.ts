import { logFailure } from '../logging';
import type { Keychain } from './AccountServices';

/** Never rejects: a token that cannot be read, as after an Android restore, counts as absent. */
export function readSessionToken(keychain: Keychain): Promise<string | null> {
  return keychain.readToken().catch((error: unknown) => {
    logFailure('read the session token', error);
    return null;
  });
}

/** Never rejects: every launch without an account deletes the token again. */
export function deleteSessionToken(keychain: Keychain): Promise<void> {
  return keychain
    .deleteToken()
    .catch((error: unknown) => logFailure('delete the session token', error));
}
