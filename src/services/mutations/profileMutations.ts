import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { fetchDataExport, updateOwnProfile } from '@/services/apis/profileApi';
import type { ProfilePublic, ProfileUpdate } from '@/services/apis/schema.generated';
import { useAdapters } from '@/services/device';
import { invalidateQueries, queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

type ProfileSettings = Partial<
  Pick<ProfilePublic, 'locale' | 'theme' | 'pushOffers' | 'pushMessages' | 'pushAlerts'>
>;

const EXPORT_FILE_NAME = 'komshu-data.json';

/** Saves what neighbors see: the name, the avatar and the home area. */
export function useProfileEditMutation(): UseMutationResult<ProfilePublic, Error, ProfileUpdate> {
  return useMutation({
    mutationFn: updateOwnProfile,
    onSuccess: (profile) => {
      queryClient.setQueryData(queryKeys.profile, profile);
      void invalidateQueries(queryKeys.listings.all, queryKeys.matches.all);
    },
  });
}

/** Shows the change at once, and reverts it when the request fails. */
export function useUpdateSettingsMutation(): UseMutationResult<
  ProfilePublic,
  Error,
  ProfileSettings,
  ProfileSettings
> {
  function applySettings(settings: ProfileSettings | undefined): void {
    queryClient.setQueryData<ProfilePublic>(
      queryKeys.profile,
      (profile) => profile && { ...profile, ...settings },
    );
  }

  return useMutation({
    // Mutations with one scope run in order, so the last tap wins on the server too.
    scope: { id: 'profileSettings' },
    mutationFn: (settings: ProfileSettings) => updateOwnProfile(settings),
    onMutate: async (settings): Promise<ProfileSettings> => {
      await queryClient.cancelQueries({ queryKey: queryKeys.profile });
      const profile = queryClient.getQueryData<ProfilePublic>(queryKeys.profile);
      applySettings(settings);
      return Object.fromEntries(Object.entries(profile ?? {}).filter(([key]) => key in settings));
    },
    onError: (_error, _settings, previousSettings) => applySettings(previousSettings),
  });
}

/** Downloads the user's data and opens the share sheet with it. */
export function useDataExportMutation(): UseMutationResult<void, Error, void> {
  const { share } = useAdapters();

  return useMutation({
    mutationFn: async () => {
      const content = JSON.stringify(await fetchDataExport(), null, 2);
      await share.shareJsonFile({ fileName: EXPORT_FILE_NAME, content });
    },
  });
}
