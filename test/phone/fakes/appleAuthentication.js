import { jest } from '@jest/globals';
import { NativeModules, Platform } from 'react-native';

export const appleAuthModule = {
  isSupported: true,
  addListener() {},
  removeListeners() {},
  performRequest: jest.fn(async () => ({
    identityToken: 'apple-token',
    nonce: 'raw-nonce',
    authorizationCode: 'code',
    fullName: { givenName: 'Ada', familyName: null },
  })),
};

if (Platform.OS === 'ios') NativeModules.RNAppleAuthModule = appleAuthModule;
