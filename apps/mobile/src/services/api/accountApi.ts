import {
  sessionResponseSchema,
  type SessionRequest,
  type SessionResponse,
} from '@tactwell/core/api';
import { sendApiRequest, type ApiFailure, type ApiResult, type ApiServices } from './apiRequest';

const UNAUTHORIZED_STATUS = 401;

type CreateSessionResult =
  { type: 'success'; session: SessionResponse } | { type: 'invalidResponse' } | ApiFailure;

export async function createSession(
  services: ApiServices,
  request: SessionRequest,
): Promise<CreateSessionResult> {
  const result = await sendApiRequest(services, {
    method: 'POST',
    path: '/auth/session',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  if (result.type !== 'success') return result;

  const { data: session } = sessionResponseSchema.safeParse(result.body);
  return session ? { type: 'success', session } : { type: 'invalidResponse' };
}

export function deleteSession(services: ApiServices, sessionToken: string): Promise<ApiResult> {
  return sendApiRequest(services, { method: 'DELETE', path: '/auth/session', sessionToken });
}

export function deleteAccount(
  services: ApiServices,
  sessionToken: string | null,
): Promise<ApiResult> {
  return sendApiRequest(services, { method: 'DELETE', path: '/account', sessionToken });
}

export function isUnauthorized(result: ApiResult): boolean {
  return result.type === 'httpError' && result.status === UNAUTHORIZED_STATUS;
}
