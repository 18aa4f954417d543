import { create } from 'zustand';
import type { EntitlementDto, Plan } from '@/api/generated/api.schemas';
import { getEntitlement, verifyReceipt } from '@/api/generated/plans';
import { PurchaseCancelledError, type Billing } from './billing';

export interface CodePrompt {
  plan: Plan;
  /** Rejects if the server refuses the code, and the prompt then stays open. */
  submitCode: (code: string) => Promise<void>;
  cancel: () => void;
}

/** Holds the prompt of the purchase in progress, which the Plans screen shows. */
export const useCodePromptStore = create<{ prompt: CodePrompt | null }>(() => ({ prompt: null }));

function promptForCode(plan: Plan): Promise<EntitlementDto> {
  return new Promise<EntitlementDto>((resolve, reject) => {
    const prompt: CodePrompt = {
      plan,
      submitCode: async (code) => resolve(await verifyReceipt({ source: 'activation-code', receipt: code })),
      cancel: () => reject(new PurchaseCancelledError(`The code prompt for plan "${plan}" was closed`)),
    };
    useCodePromptStore.setState({ prompt });
  }).finally(() => useCodePromptStore.setState({ prompt: null }));
}

/** Billing without a vendor: the receipt is a single-use code that the operator issued. */
export const activationCodeBilling: Billing = {
  purchaseTerms: 'Needs an activation code. Never renews by itself.',
  getPlans: () => getEntitlement(),
  purchase: promptForCode,
  restore: () => getEntitlement(),
};
