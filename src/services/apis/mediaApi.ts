import type { PhotoFormPart } from '@/services/device';

import { apiClient } from './apiClient';
import { ApiError } from './apiError';
import type { MediaPublic, MediaPurpose } from './schema.generated';

export const UPLOAD_STALL_TIMEOUT_MS = 15_000;

type MediaUpload = {
  file: PhotoFormPart;
  purpose: MediaPurpose;
  /** Receives the sent fraction of the body, from 0 to 1. */
  onProgress?: (progress: number) => void;
};

/** Returns the media path. A slow upload takes as long as it needs; only a stalled one fails. */
export async function uploadMedia({ file, purpose, onProgress }: MediaUpload): Promise<string> {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', file as Blob);

  const controller = new AbortController();
  const startStallTimer = () => setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();

  try {
    const { data } = await apiClient.post<MediaPublic>('/media', form, {
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress?.(progress);
      },
    });
    return data.url;
  } catch (error) {
    if (controller.signal.aborted) {
      throw new ApiError('TIMEOUT', `Upload made no progress for ${UPLOAD_STALL_TIMEOUT_MS} ms`);
    }
    throw error;
  } finally {
    clearTimeout(stallTimer);
  }
}
