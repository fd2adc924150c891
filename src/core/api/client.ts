import { AxiosError, type AxiosRequestConfig, create, HttpStatusCode } from 'axios';

import { setIsServerReachable } from '@/core/network/connectivityStore';
import { getServices } from '@/core/services/registry';
import { clearSession, useSessionStore } from '@/core/session/sessionStore';

import { getApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/**
 * Sends a request of the generated client. A response that arrives after the signed-in account has
 * changed is discarded, so that one family's data never reaches another's session.
 */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const { token, accountId } = useSessionStore.getState();
  const response = await httpClient
    .request<Body>({
      ...config,
      baseURL: getServices().apiUrl,
      headers: { ...config.headers, Authorization: token && `Bearer ${token}` },
    })
    .catch(async (error: AxiosError) => {
      await handleRequestError(error, token);
      throw error;
    });
  setIsServerReachable(true);
  if (accountId !== null && useSessionStore.getState().accountId !== accountId) {
    throw new Error(`The session ended during ${config.method} ${config.url}`);
  }
  return response.data;
}

async function handleRequestError(error: AxiosError, requestToken: string | null): Promise<void> {
  const status = error.response?.status;
  // A proxy answers 502 to 504 for a server that is down.
  const isUnanswered = status === undefined || status >= HttpStatusCode.BadGateway;
  setIsServerReachable(!isUnanswered || getApiError(error) !== undefined);
  const isCurrentToken = requestToken !== null && requestToken === useSessionStore.getState().token;
  if (status === HttpStatusCode.Unauthorized && isCurrentToken) {
    await clearSession();
  }
}
