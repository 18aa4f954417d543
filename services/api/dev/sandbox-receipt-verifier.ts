import { PLANS } from '../src/common/enums.js';
import type { Purchase, ReceiptVerifier } from '../src/plans/receipts/receipt-verifier.js';

const DURATION_DAYS = 30;

/** Accepts the receipts of the app's fake billing, which have the form "<plan>:<purchase id>". */
export class SandboxReceiptVerifier implements ReceiptVerifier {
  readonly source = 'sandbox';

  async verifyReceipt(receipt: string): Promise<Purchase | undefined> {
    const plan = PLANS.find((candidatePlan) => receipt.startsWith(`${candidatePlan}:`));
    return plan && { receiptId: receipt, plan, durationDays: DURATION_DAYS, role: null };
  }
}
