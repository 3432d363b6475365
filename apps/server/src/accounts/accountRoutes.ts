import {
  sessionRequestSchema,
  type IdentityProvider,
  type SessionRequest,
  type SessionResponse,
} from '@tactwell/core/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { cleanText } from '../cleanText.ts';
import type { Database } from '../database/database.ts';
import { describeIssues } from '../errors.ts';
import { HttpError } from '../http/HttpError.ts';
import { createSession, deleteSession, deleteUser } from './accounts.ts';
import type { AppleTokenClient } from './appleTokenClient.ts';
import { verifyIdentityToken, type ProviderTrust } from './identityTokens.ts';

export interface IdentityServices {
  providers: Record<IdentityProvider, ProviderTrust>;
  appleTokenClient?: AppleTokenClient;
}

function getSessionToken(request: FastifyRequest): string {
  const sessionToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!sessionToken) throw new HttpError(401, 'Expected the header "Authorization: Bearer TOKEN"');
  return sessionToken;
}

export function addAccountRoutes(
  server: FastifyInstance,
  database: Database,
  { providers, appleTokenClient }: IdentityServices,
): void {
  /** A failure at Apple must block neither a verified sign-in nor the deletion of an account. */
  const logAppleFailure = (error: unknown) => {
    server.log.error(error, "A request to Apple's token service failed");
    return null;
  };

  async function fetchAppleRefreshToken({ provider, authorizationCode }: SessionRequest) {
    if (provider !== 'apple' || !authorizationCode || !appleTokenClient) return null;
    return appleTokenClient.fetchRefreshToken(authorizationCode).catch(logAppleFailure);
  }

  server.post('/auth/session', async (request): Promise<SessionResponse> => {
    const { data: body, error } = sessionRequestSchema.safeParse(request.body);
    if (error) throw new HttpError(400, describeIssues(error));

    const { subject, name } = await verifyIdentityToken(body, providers[body.provider]);
    return createSession(database, {
      provider: body.provider,
      subject,
      displayName: cleanText(name ?? body.displayName),
      appleRefreshToken: await fetchAppleRefreshToken(body),
    });
  });

  server.delete('/auth/session', async (request, reply) => {
    await deleteSession(database, getSessionToken(request));
    return reply.code(204).send();
  });

  server.delete('/account', async (request, reply) => {
    const user = await deleteUser(database, getSessionToken(request));
    if (!user) throw new HttpError(401, 'The session token is unknown or has ended');
    if (user.appleRefreshToken) {
      await appleTokenClient?.revokeRefreshToken(user.appleRefreshToken).catch(logAppleFailure);
    }
    return reply.code(204).send();
  });
}
