import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { IdentityCredential, SignInMethod } from '@/services/account/AccountServices';
import { buildConfig } from '../buildConfig';

const { googleWebClientId: webClientId, googleIosClientId: iosClientId } = buildConfig;
const isConfigured = webClientId !== '' && (Platform.OS !== 'ios' || iosClientId !== '');

async function requestCredential(): Promise<IdentityCredential | null> {
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;

  // Only the token is needed. A retained Google session would skip the account chooser next time.
  await GoogleSignin.signOut();
  if (response.data.idToken === null) throw new Error('Google returned a null idToken');
  return { identityToken: response.data.idToken };
}

/** Null until `config.json` has this platform's client ids. */
export const googleSignIn: SignInMethod | null = isConfigured
  ? { provider: 'google', requestCredential }
  : null;
