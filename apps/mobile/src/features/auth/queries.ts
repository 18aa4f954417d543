import { useAdapters } from '@/adapters/adapters';
import { getCurrentUserKey } from '@/api/current-user';
import type { SessionDto } from '@/api/generated/api.schemas';
import { requestLoginLink } from '@/api/generated/auth';
import { queryClient } from '@/api/query-client';
import { startSession } from '@/api/session';
import { useLoginLinkStore } from './auth-stores';

export async function sendLoginLink(email: string): Promise<void> {
  await requestLoginLink({ email });
  useLoginLinkStore.setState({ errorMessage: null });
}

/** Returns the function that makes a verified session this device's session. */
export function useSignIn(): (session: SessionDto) => Promise<void> {
  const adapters = useAdapters();
  return async function signIn({ sessionToken, user }: SessionDto): Promise<void> {
    queryClient.setQueryData(getCurrentUserKey(user.id), user);
    await startSession(adapters, { token: sessionToken, userId: user.id });
    useLoginLinkStore.setState({ errorMessage: null });
  };
}
