import type { AccountServices } from '@/services/account/AccountServices';
import { appleSignIn } from './appleSignIn';
import { googleSignIn } from './googleSignIn';
import { keychain } from './keychain';

export function createAccountServices(): AccountServices {
  return {
    signInMethods: [appleSignIn, googleSignIn].filter((method) => method !== null),
    keychain,
  };
}
