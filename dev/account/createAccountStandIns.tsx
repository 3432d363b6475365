import type { AccountServices } from '@/services/account/AccountServices';
import { browserKeychain } from './browserKeychain';
import { SignInPanel } from './SignInPanel';
import { createTestSignInMethods } from './testSignIn';

export function createAccountStandIns(apiUrl: string) {
  const services: AccountServices = {
    signInMethods: createTestSignInMethods(apiUrl),
    keychain: browserKeychain,
  };
  return { services, panel: <SignInPanel /> };
}
