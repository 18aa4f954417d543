import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useAdapters } from '@/adapters/adapters';
import type { PushPermission } from '@/adapters/push';
import { queryClient } from '@/api/query-client';
import { createUserStore } from '@/api/user-storage';

const PERMISSION_KEY = ['push-permission'];

const usePromptStore = createUserStore('push-prompt', { wasShown: false });

/** Refetched on returning to the foreground, so it follows a change in the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  }).data;
}

export function useRequestPushPermission(): UseMutationResult<PushPermission, Error, void> {
  const { push } = useAdapters();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
    meta: { isSilent: true, skipsInvalidation: true },
  });
}

/** Returns a function to call when pushes become useful. It shows the system prompt the first time only. */
export function useRequestPushPermissionOnce(): () => void {
  const requestPermission = useRequestPushPermission();
  return () => {
    if (usePromptStore.getState().wasShown) return;
    usePromptStore.setState({ wasShown: true });
    requestPermission.mutate();
  };
}
