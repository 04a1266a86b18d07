import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, isCancel, type InternalAxiosRequestConfig } from 'axios';

import { useSessionStore } from '@/store/sessionStore';

import { ApiError, convertToApiError } from './apiError';
import type { ErrorResponse } from './schema.generated';

const REQUEST_TIMEOUT_MS = 15_000;

/** The only HTTP client. `App` sets `baseURL` from the adapters' configuration. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // FastAPI reads a list as `category=books&category=toys`, without brackets.
  paramsSerializer: { indexes: null },
});

function getAuthorizationHeader(): string | undefined {
  const { token } = useSessionStore.getState();
  return token === null ? undefined : `Bearer ${token}`;
}

function prepareRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (!onlineManager.isOnline()) {
    throw new ApiError('OFFLINE', `Request to url=${config.url} was not sent: no connection`);
  }
  config.headers.Authorization = getAuthorizationHeader();
  return config;
}

function updateSessionFromError(error: unknown): void {
  if (!isAxiosError<ErrorResponse | undefined>(error) || !error.response) return;
  // A late response to a previous session must not affect the current one.
  if (error.config?.headers.Authorization !== getAuthorizationHeader()) return;

  const { status, data } = error.response;
  if (status === 401) {
    useSessionStore.getState().endSession();
  } else if (data?.code === 'USER_BANNED') {
    useSessionStore.getState().setBan({ reason: data.banReason ?? null });
  }
}

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(undefined, (error: unknown) => {
  if (isCancel(error)) throw error;
  updateSessionFromError(error);
  throw convertToApiError(error);
});
