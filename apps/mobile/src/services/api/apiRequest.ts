import type { Services } from '../Services';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiServices = Pick<Services, 'config' | 'fetch'>;

interface ApiRequest {
  method: 'POST' | 'DELETE';
  path: string;
  sessionToken?: string | null;
  headers?: Record<string, string>;
  body?: string | FormData;
}

export type ApiFailure =
  { type: 'httpError'; status: number } | { type: 'timeout' } | { type: 'unreachable' };

/** `body` is undefined if the response is not JSON. */
export type ApiResult = { type: 'success'; body: unknown } | ApiFailure;

/** Never rejects. A request is aborted 20 s after it is sent. */
export async function sendApiRequest(
  { config, fetch }: ApiServices,
  { path, sessionToken, headers, ...request }: ApiRequest,
): Promise<ApiResult> {
  // React Native has no AbortSignal.timeout, and no default timeout on Android.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(config.apiUrl + path, {
      ...request,
      headers: sessionToken ? { ...headers, Authorization: `Bearer ${sessionToken}` } : headers,
      signal: controller.signal,
    });
    if (!response.ok) return { type: 'httpError', status: response.status };
    return { type: 'success', body: await response.json().catch(() => undefined) };
  } catch {
    return { type: controller.signal.aborted ? 'timeout' : 'unreachable' };
  } finally {
    clearTimeout(timer);
  }
}
