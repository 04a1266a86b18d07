import { queryClient } from '@/services/queries/queryClient';
import { persistOptions } from '@/services/queries/queryPersistence';

/** Removes from the device everything that belongs to the user whose session ended. */
export async function clearUserData(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
