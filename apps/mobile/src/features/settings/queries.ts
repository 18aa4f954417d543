import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAdapters } from '@/adapters/adapters';
import type { CompanySummaryDto, ProfileDto, PushSettingDto, PushSettingsDto } from '@/api/generated/api.schemas';
import { deleteAccount } from '@/api/generated/me';
import { listHiddenCompanies, unhideCompany } from '@/api/generated/moderation';
import { getPushSettings, updatePushSetting } from '@/api/generated/notifications';
import { saveProfile } from '@/api/generated/profiles';
import { queryClient } from '@/api/query-client';
import { endSession } from '@/api/session';
import { PROFILE_KEY } from '@/features/profile/queries';
import { CURSOR_PAGING, type Page } from '@/lib/page';
import { showToast } from '@/lib/toast';

const PUSH_SETTINGS_KEY = ['push-settings'];

export function usePushSettingsQuery(): UseQueryResult<PushSettingsDto> {
  return useQuery({ queryKey: PUSH_SETTINGS_KEY, queryFn: () => getPushSettings() });
}

export function useUpdatePushSetting(): UseMutationResult<PushSettingsDto, Error, PushSettingDto> {
  return useMutation({
    mutationFn: (setting: PushSettingDto) => updatePushSetting(setting),
    onSuccess: (settings) => queryClient.setQueryData(PUSH_SETTINGS_KEY, settings),
    // Each response holds every toggle, so the requests run in order.
    scope: { id: 'push-settings' },
    meta: { skipsInvalidation: true },
  });
}

export function useSetSearchable(): UseMutationResult<ProfileDto, Error, boolean> {
  return useMutation({
    mutationFn: (searchable: boolean) => saveProfile({ searchable }),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
    scope: { id: 'searchable' },
    meta: { skipsInvalidation: true },
  });
}

export function useHiddenCompaniesQuery(): UseInfiniteQueryResult<InfiniteData<Page<CompanySummaryDto>>> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['hidden-companies'],
    queryFn: ({ pageParam }) => listHiddenCompanies({ cursor: pageParam }),
  });
}

export function useUnhideCompany(): UseMutationResult<void, Error, CompanySummaryDto> {
  return useMutation({
    mutationFn: ({ id }: CompanySummaryDto) => unhideCompany(id),
    onSuccess: (_result, { name }) => showToast(`You’ll see jobs from ${name} again`),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: () => deleteAccount(),
    async onSuccess() {
      await endSession(adapters);
      showToast('Your account is deleted');
    },
    meta: { skipsInvalidation: true },
  });
}
