import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CompanyDto } from '@/api/generated/api.schemas';
import { getOwnCompany } from '@/api/generated/companies';

export const OWN_COMPANY_KEY = ['own-company'];

export function useOwnCompanyQuery(): UseQueryResult<CompanyDto> {
  return useQuery({ queryKey: OWN_COMPANY_KEY, queryFn: () => getOwnCompany() });
}
