import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '@/services/apis/apiClient';
import type { Page } from '@/services/apis/pagination';
import type { ErrorCode, ErrorResponse } from '@/services/apis/schema.generated';

/** Replaces the network below `apiClient`, whose interceptors still run. Reset before each test. */
export const apiMock = new AxiosMockAdapter(apiClient);

export function buildErrorResponse(code: ErrorCode): ErrorResponse {
  return { code, message: `Mock refusal with code=${code}` };
}

export function buildPage<Item>(items: Item[], hasMore = false): Page<Item> {
  return { items, hasMore };
}

/** A reply handler that keeps the request pending, for loading states. */
export function replyNever(): Promise<never> {
  return new Promise(() => {});
}

/** Returns the parsed JSON bodies of the requests sent to `url` with `method`. */
export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string): unknown[] {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? 'null'));
}
