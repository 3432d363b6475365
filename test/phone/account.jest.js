import { expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { createAccountServices } from '../../apps/mobile/src/native/account/createAccountServices';
import { appleAuthModule } from './fakes/appleAuthentication';
import { googleSignInModule } from './fakes/googleSignIn';

jest.mock('../../apps/mobile/src/native/buildConfig', () => ({
  buildConfig: { googleWebClientId: 'web-client', googleIosClientId: 'ios-client' },
}));

const EXPECTED_CREDENTIALS = {
  apple: {
    identityToken: 'apple-token',
    nonce: 'raw-nonce',
    authorizationCode: 'code',
    displayName: 'Ada',
  },
  google: { identityToken: 'google-token' },
};

const CANCELLATIONS = {
  apple: { nativeMethod: appleAuthModule.performRequest, code: '1001' },
  google: { nativeMethod: googleSignInModule.signIn, code: '12501' },
};

const { keychain, signInMethods } = createAccountServices();

test('Sign in with Apple is offered on iOS only', () => {
  const expectedProviders = Platform.OS === 'ios' ? ['apple', 'google'] : ['google'];
  expect(signInMethods.map(({ provider }) => provider)).toEqual(expectedProviders);
});

test.each(signInMethods)('$provider sign-in returns a credential', async (method) => {
  expect(await method.requestCredential()).toEqual(EXPECTED_CREDENTIALS[method.provider]);
});

test.each(signInMethods)('a cancelled $provider sign-in returns null', async (method) => {
  const { nativeMethod, code } = CANCELLATIONS[method.provider];
  nativeMethod.mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code }));
  expect(await method.requestCredential()).toBeNull();
});

test('the keychain returns a token until it is deleted', async () => {
  await keychain.writeToken('session-token');
  expect(await keychain.readToken()).toBe('session-token');
  await keychain.deleteToken();
  expect(await keychain.readToken()).toBeNull();
});
