import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { blockUser, unblockUser } from '@/services/apis/usersApi';
import { queryClient } from '@/services/queries/queryClient';

type BlockChange = { userId: string; isBlocked: boolean };

export function useBlockMutation(): UseMutationResult<void, Error, BlockChange> {
  return useMutation({
    mutationFn: ({ userId, isBlocked }) => (isBlocked ? blockUser(userId) : unblockUser(userId)),
    // A block changes listings, offers, chats, matches and unread counts alike.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
