import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ApiError } from '@/services/apis/apiError';
import { uploadMedia } from '@/services/apis/mediaApi';
import type { MediaPurpose } from '@/services/apis/schema.generated';
import { useAdapters, type PickedPhoto } from '@/services/device';

/** Converts a picked photo, uploads it and resolves to its media path. It keeps no file. */
export function usePhotoUploadMutation(
  purpose: MediaPurpose,
): UseMutationResult<string, Error, PickedPhoto> {
  const { photos } = useAdapters();

  return useMutation({
    mutationFn: async (photo: PickedPhoto) => {
      const fileName = await photos.storePhoto(photo).catch((error: unknown) => {
        throw new ApiError('INVALID_IMAGE', `Photo could not be converted to JPEG: ${error}`);
      });
      try {
        return await uploadMedia({ file: await photos.getFormPart(fileName), purpose });
      } finally {
        photos.deletePhoto(fileName);
      }
    },
  });
}
