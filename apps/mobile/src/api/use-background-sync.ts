import { useMutation } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useEffect } from 'react';

const MAX_RETRY_DELAY_MS = 5000;

/**
 * Calls `sendQueue`, one call at a time, for as long as `hasQueuedWork` is true. A failed call is repeated, after
 * reconnecting if the device is offline. `sendQueue` reads the queue when it runs, and removes what it has sent or
 * the server has refused.
 */
export function useBackgroundSync(hasQueuedWork: boolean, sendQueue: () => Promise<void>): void {
  const { mutate, isPending, submittedAt } = useMutation({
    mutationFn: sendQueue,
    networkMode: 'online',
    retry: (_failureCount, error) => !isCancel(error),
    retryDelay: (failureCount) => Math.min(500 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    meta: { isSilent: true, skipsInvalidation: true },
  });

  // submittedAt reruns the effect after a call that ended too quickly to render as pending.
  useEffect(() => {
    if (hasQueuedWork && !isPending) mutate();
  }, [hasQueuedWork, isPending, submittedAt, mutate]);
}
