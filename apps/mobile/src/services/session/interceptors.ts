import { type AxiosRequestConfig, CanceledError, isAxiosError } from 'axios';

import type { TokenManager } from './tokenManager';
import { useSessionStore } from '../../store/session';
import { httpClient } from '../api/client';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** What the request was last sent with. Unset for a guest. */
    sentCredentials?: { accountId: string | null; accessToken: string };
    isRetryAfterRefresh?: boolean;
  }
}

/** These endpoints take their credential in the body. */
const TOKEN_PATH_PREFIX = '/auth/';

/** A request that one account began must neither run as, nor answer to, the next account. */
function ensureSameAccount({ sentCredentials }: AxiosRequestConfig): void {
  if (sentCredentials && sentCredentials.accountId !== useSessionStore.getState().accountId) {
    throw new CanceledError('The account changed while the request was in flight');
  }
}

/** Adds the bearer token, and on a 401 refreshes and retries once. Returns the uninstaller. */
export function installAuthInterceptors(tokenManager: TokenManager): () => void {
  const requestInterceptorId = httpClient.interceptors.request.use(async (config) => {
    if (config.url?.startsWith(TOKEN_PATH_PREFIX)) return config;
    ensureSameAccount(config);
    const { accountId } = useSessionStore.getState();
    const accessToken = await tokenManager.getAccessToken();
    if (accessToken) config.headers.setAuthorization(`Bearer ${accessToken}`);
    else config.headers.delete('Authorization');
    config.sentCredentials = accessToken ? { accountId, accessToken } : undefined;
    // A slow refresh can outlast the session that began it.
    if (accountId !== null) ensureSameAccount(config);
    return config;
  });

  const responseInterceptorId = httpClient.interceptors.response.use(
    (response) => {
      ensureSameAccount(response.config);
      return response;
    },
    async (error: unknown) => {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      const { config } = error;
      if (!config?.sentCredentials) throw error;
      ensureSameAccount(config);
      if (config.isRetryAfterRefresh) {
        await tokenManager.expireSession();
        throw error;
      }
      await tokenManager.replaceAccessToken(config.sentCredentials.accessToken);
      // If the session has expired this retries as a guest, which a public endpoint accepts.
      return httpClient.request({ ...config, isRetryAfterRefresh: true });
    },
  );

  return () => {
    httpClient.interceptors.request.eject(requestInterceptorId);
    httpClient.interceptors.response.eject(responseInterceptorId);
  };
}
