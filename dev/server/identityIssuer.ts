import { randomUUID } from 'node:crypto';
import type { IdentityProvider } from '@tactwell/core/api';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { ISSUERS } from '../../apps/server/src/accounts/identityTokens.ts';

export const DEVELOPMENT_CLIENT_ID = 'app.tactwell.development';

const TOKEN_LIFETIME_SECONDS = 600;

/** Stands in for Apple and Google, with a signing key that exists only in this process. */
export async function createIdentityIssuer() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: randomUUID() };
  const publicKeys = { keys: [{ ...(await exportJWK(publicKey)), ...header }] };

  function issueToken(provider: IdentityProvider, claimOverrides: JWTPayload = {}) {
    const claims = {
      iss: ISSUERS[provider][0],
      aud: DEVELOPMENT_CLIENT_ID,
      sub: 'development-user',
      exp: Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS,
      // Apple's tokens never carry a name.
      name: provider === 'google' ? 'Robin Ashby' : undefined,
      ...claimOverrides,
    };
    return new SignJWT(claims).setProtectedHeader(header).setIssuedAt().sign(privateKey);
  }

  return {
    publicKeys,
    trust: { keySet: createLocalJWKSet(publicKeys), clientIds: [DEVELOPMENT_CLIENT_ID] },
    issueToken,
  };
}
