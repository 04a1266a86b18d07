import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';

import { apiClient } from './apiClient';
import { UPLOAD_STALL_TIMEOUT_MS, uploadMedia } from './mediaApi';

const UPLOAD = { file: new Blob(['jpeg']), purpose: 'listing' } as const;

let requestConfig: AxiosRequestConfig | undefined;

beforeEach(() => {
  // The request stays pending until it is aborted.
  jest.spyOn(apiClient, 'post').mockImplementation((_url, _body, config) => {
    requestConfig = config;
    return new Promise((_resolve, reject) => config?.signal?.addEventListener?.('abort', reject));
  });
});

test('an upload without progress fails with TIMEOUT', async () => {
  const error = uploadMedia(UPLOAD).catch((reason: unknown) => reason);

  await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS);

  expect(await error).toMatchObject({ code: 'TIMEOUT' });
});

test('an upload that makes progress outlasts the stall timeout', async () => {
  void uploadMedia(UPLOAD);

  await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS - 1);
  requestConfig?.onUploadProgress?.({ progress: 0.5 } as AxiosProgressEvent);
  await jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS - 1);

  expect(requestConfig).toMatchObject({ timeout: 0, signal: { aborted: false } });
});
