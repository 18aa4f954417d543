import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ProfileDto } from '@/api/generated/api.schemas';
import { getProfile } from '@/api/generated/profiles';

export const PROFILE_KEY = ['profile'];

export function useProfileQuery(): UseQueryResult<ProfileDto> {
  return useQuery({ queryKey: PROFILE_KEY, queryFn: () => getProfile() });
}
