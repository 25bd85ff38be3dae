import axios, { isAxiosError, isCancel } from 'axios';

import { convertToApiError, createUnreachableError } from './apiError';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  isOnline: () => boolean;
  /** Called when the server refuses the token that `getToken` currently returns. */
  onSessionExpired: () => void;
}

/** The axios instance behind the generated client. Every failure rejects with an `ApiError`. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function createAuthorizationHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

export function configureApiClient({ baseUrl, getToken, isOnline, onSessionExpired }: ApiClientOptions): void {
  function getAuthorization(): string | undefined {
    const token = getToken();
    return token && createAuthorizationHeaders(token).Authorization;
  }

  apiClient.defaults.baseURL = baseUrl;
  client.setConfig({ axios: apiClient, baseURL: baseUrl });

  apiClient.interceptors.request.clear();
  apiClient.interceptors.request.use((request) => {
    // Offline, a write fails at once instead of waiting for the timeout.
    if (request.method !== 'get' && !isOnline()) {
      throw createUnreachableError();
    }
    request.headers.Authorization ??= getAuthorization();
    return request;
  });

  apiClient.interceptors.response.clear();
  apiClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) {
      throw error;
    }
    // A late 401 for an earlier session's token must not end the current session.
    const sentAuthorization = error.config?.headers.Authorization;
    if (error.response?.status === 401 && sentAuthorization && sentAuthorization === getAuthorization()) {
      onSessionExpired();
    }
    throw convertToApiError(error);
  });
}
