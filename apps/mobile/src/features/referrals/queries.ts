import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ReferralPageDto, ReferralSummaryDto } from '@/api/generated/api.schemas';
import { getReferralSummary, listReferrals } from '@/api/generated/referrals';
import { CURSOR_PAGING } from '@/lib/page';

export function useReferralSummaryQuery(): UseQueryResult<ReferralSummaryDto> {
  return useQuery({ queryKey: ['referrals', 'summary'], queryFn: () => getReferralSummary() });
}

export function useReferralsQuery(): UseInfiniteQueryResult<InfiniteData<ReferralPageDto>> {
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: ['referrals', 'list'],
    queryFn: ({ pageParam }) => listReferrals({ cursor: pageParam }),
  });
}
