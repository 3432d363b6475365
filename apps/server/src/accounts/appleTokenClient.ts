import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { Config } from '../config.ts';

/** Apple requires that deleting an account revokes its sign-in, which takes a refresh token. */
export interface AppleTokenClient {
  fetchRefreshToken(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

const APPLE_ORIGIN = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** Returns undefined if `APPLE_PRIVATE_KEY` is not set. */
export async function createAppleTokenClient(
  config: Config,
): Promise<AppleTokenClient | undefined> {
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = config;
  if (!APPLE_PRIVATE_KEY) return undefined;
  if (!APPLE_CLIENT_ID || !APPLE_TEAM_ID || !APPLE_KEY_ID) {
    throw new Error('APPLE_PRIVATE_KEY requires APPLE_CLIENT_ID, APPLE_TEAM_ID and APPLE_KEY_ID');
  }
  const privateKey = await importPKCS8(APPLE_PRIVATE_KEY, 'ES256').catch((cause: unknown) => {
    throw new Error('APPLE_PRIVATE_KEY must be the text of a .p8 key file', { cause });
  });

  const postForm = async (path: string, fields: Record<string, string>) => {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .setIssuer(APPLE_TEAM_ID)
      .setSubject(APPLE_CLIENT_ID)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const credentials = { client_id: APPLE_CLIENT_ID, client_secret: clientSecret };
    const response = await fetch(APPLE_ORIGIN + path, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple answered ${path} with status ${response.status}`);
    return response;
  };

  return {
    async fetchRefreshToken(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token_type_hint: 'refresh_token', token });
    },
  };
}
