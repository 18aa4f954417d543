import type { EntitlementDto, Plan } from '@/api/generated/api.schemas';

/** Sells plans. An implementation sends its receipt to POST /entitlements/verify, and returns the server's answer. */
export interface Billing {
  /** One sentence on payment and renewal that is true of this way to buy. */
  purchaseTerms: string;
  /** Returns the entitlement that the account holds now. */
  getPlans: () => Promise<EntitlementDto>;
  /** Rejects with `PurchaseCancelledError` if the user backs out. */
  purchase: (plan: Plan) => Promise<EntitlementDto>;
  restore: () => Promise<EntitlementDto>;
}

export class PurchaseCancelledError extends Error {
  readonly name = 'PurchaseCancelledError';
}
