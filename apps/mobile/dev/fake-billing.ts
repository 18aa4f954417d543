import AsyncStorage from '@react-native-async-storage/async-storage';
import { activationCodeBilling } from '@/adapters/activation-code-billing';
import { PurchaseCancelledError, type Billing } from '@/adapters/billing';
import type { EntitlementDto } from '@/api/generated/api.schemas';
import { getEntitlement, verifyReceipt } from '@/api/generated/plans';
import { useSessionStore } from '@/api/session-store';

/** Set it to "cancel", "fail" or "activation-code". EXPO_PUBLIC_BILLING_MODE gives its default. */
const MODE_KEY = 'dev:billing-mode';

/** Like a store's record, the receipt survives a restart and a sign-out. */
function getReceiptKey(): string {
  return `dev:receipt:${useSessionStore.getState().session?.userId}`;
}

function verifySandboxReceipt(receipt: string): Promise<EntitlementDto> {
  return verifyReceipt({ source: 'sandbox', receipt });
}

export const fakeBilling: Billing = {
  purchaseTerms: 'Sandbox purchase. Lasts 30 days and costs nothing.',
  getPlans: () => getEntitlement(),

  async purchase(plan) {
    const mode = (await AsyncStorage.getItem(MODE_KEY)) ?? process.env.EXPO_PUBLIC_BILLING_MODE;
    if (mode === 'cancel') throw new PurchaseCancelledError('The billing mode is "cancel"');
    if (mode === 'fail') throw new Error('The billing mode is "fail"');
    if (mode === 'activation-code') return activationCodeBilling.purchase(plan);

    const receipt = `${plan}:${Date.now()}-${Math.random()}`;
    await AsyncStorage.setItem(getReceiptKey(), receipt);
    return verifySandboxReceipt(receipt);
  },

  async restore() {
    const receipt = await AsyncStorage.getItem(getReceiptKey());
    return receipt ? verifySandboxReceipt(receipt) : getEntitlement();
  },
};
