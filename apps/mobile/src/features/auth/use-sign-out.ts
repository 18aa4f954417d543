import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAdapters } from '@/adapters/adapters';
import { revokeSession } from '@/api/generated/auth';
import { endSession } from '@/api/session';

/** Revokes the session on the server when it is reachable, and always clears this device. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: () => revokeSession(),
    onSettled: () => endSession(adapters),
    meta: { isSilent: true, skipsInvalidation: true },
  });
}
