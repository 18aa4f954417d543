import { useThrottledCallback } from 'use-debounce';
import { queryClient } from '@/api/query-client';
import { useSocketEvent } from '@/api/socket';

// A campus can send many applications a second.
const REFRESH_INTERVAL_MS = 2000;

/** Refreshes the recruiter's lists and counts when a candidate applies or withdraws. */
export function ApplicantEvents(): null {
  const refreshQueries = useThrottledCallback(() => void queryClient.invalidateQueries(), REFRESH_INTERVAL_MS);
  useSocketEvent('applicants:changed', refreshQueries);
  return null;
}
