import type { IdentityProvider, SessionRequest } from '@tactwell/core/api';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { describeIssues } from '../errors.ts';
import { HttpError } from '../http/HttpError.ts';
import { computeSha256 } from '../sha256.ts';

export interface ProviderTrust {
  /** The provider's public signing keys. */
  keySet: JWTVerifyGetKey;
  /** The accepted `aud` values. With none, the provider is disabled. */
  clientIds: string[];
}

export const ISSUERS = {
  apple: ['https://appleid.apple.com'],
  google: ['https://accounts.google.com', 'accounts.google.com'],
} satisfies Record<IdentityProvider, [string, ...string[]]>;

const claimsSchema = z.object({
  sub: z.string().min(1),
  name: z.string().optional(),
  nonce: z.string().optional(),
});

class InvalidTokenError extends HttpError {
  constructor(reason: string) {
    super(401, `The identity token is invalid: ${reason}`);
  }
}

/** Separates a failure to fetch the keys, which is no fault of the token, from an unknown key. */
function reportFetchFailures(keySet: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (cause) {
      const isUnknownKey =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw isUnknownKey
        ? cause
        : new HttpError(503, 'The signing keys are unavailable', { cause });
    }
  };
}

/** Checks the signature, issuer, audience, expiry and nonce, and returns the token's identity. */
export async function verifyIdentityToken(request: SessionRequest, trust: ProviderTrust) {
  const { provider, identityToken, nonce } = request;
  if (trust.clientIds.length === 0) {
    throw new HttpError(401, `The provider "${provider}" is not configured on this server`);
  }

  const { payload } = await jwtVerify(identityToken, reportFetchFailures(trust.keySet), {
    algorithms: ['RS256'],
    issuer: ISSUERS[provider],
    audience: trust.clientIds,
    requiredClaims: ['exp'],
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? new InvalidTokenError(error.message) : error;
  });

  const { data: claims, error } = claimsSchema.safeParse(payload);
  if (error) throw new InvalidTokenError(describeIssues(error));

  // Google's sign-in library lets the app neither choose nor read a nonce.
  if (provider === 'apple' && claims.nonce !== (nonce ? computeSha256(nonce) : undefined)) {
    throw new InvalidTokenError('the "nonce" claim does not match the request');
  }
  return { subject: claims.sub, name: claims.name };
}
