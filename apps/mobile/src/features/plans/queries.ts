import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useAdapters } from '@/adapters/adapters';
import { PurchaseCancelledError } from '@/adapters/billing';
import type { EntitlementDto, Plan, PlanCatalogDto } from '@/api/generated/api.schemas';
import { getPlanCatalog } from '@/api/generated/plans';

export interface PlanOverview extends PlanCatalogDto {
  entitlement: EntitlementDto;
}

export function usePlanOverviewQuery(): UseQueryResult<PlanOverview> {
  const { billing } = useAdapters();
  return useQuery({
    queryKey: ['plans'],
    async queryFn() {
      const [catalog, entitlement] = await Promise.all([getPlanCatalog(), billing.getPlans()]);
      return { ...catalog, entitlement };
    },
  });
}

/** A cancelled purchase is not an error: it succeeds with null and does not call `onPurchased`. */
export function usePurchasePlan(
  onPurchased: (entitlement: EntitlementDto) => void,
): UseMutationResult<EntitlementDto | null, Error, Plan> {
  const { billing } = useAdapters();
  return useMutation({
    mutationFn: (plan: Plan) =>
      billing.purchase(plan).catch((error: unknown) => {
        if (error instanceof PurchaseCancelledError) return null;
        throw error;
      }),
    onSuccess(entitlement) {
      if (entitlement) onPurchased(entitlement);
    },
  });
}

export function useRestorePurchases(
  onRestored: (entitlement: EntitlementDto) => void,
): UseMutationResult<EntitlementDto, Error, void> {
  const { billing } = useAdapters();
  return useMutation({ mutationFn: () => billing.restore(), onSuccess: onRestored });
}
