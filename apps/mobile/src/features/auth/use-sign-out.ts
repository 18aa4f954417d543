import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAdapters } from '@/adapters/adapters';
import { endSession } from '@/api/session';
import { revokeCurrentSession } from '@/api/session-revocation';

/** Clears this device at once, and revokes the session as soon as the server is reachable. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: () => revokeCurrentSession(adapters.tokenStore),
    onSettled: () => endSession(adapters),
    meta: { isSilent: true, skipsInvalidation: true },
  });
}
