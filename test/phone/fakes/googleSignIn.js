import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';

export const googleSignInModule = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '12501' }),
  configure: async () => {},
  playServicesAvailable: async () => true,
  signIn: jest.fn(async () => ({ idToken: 'google-token' })),
  signOut: async () => null,
};

NativeModules.RNGoogleSignin = googleSignInModule;
