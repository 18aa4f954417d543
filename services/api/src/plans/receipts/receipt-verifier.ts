import type { Plan, Role } from '../../common/enums.js';

export interface Purchase {
  /** Unique within the source. One account can redeem it, once. */
  receiptId: string;
  plan: Plan;
  durationDays: number;
  /** The only role that may redeem the purchase, if it is restricted. */
  role: Role | null;
}

/** Checks the receipts of one source, such as activation codes or an app store. */
export interface ReceiptVerifier {
  readonly source: string;
  /** Returns what `receipt` paid for, or `undefined` if it is not valid. */
  verifyReceipt(receipt: string): Promise<Purchase | undefined>;
}

/** Injects the verifiers that the entry point adds to the built-in activation codes. */
export const STORE_RECEIPT_VERIFIERS = Symbol('STORE_RECEIPT_VERIFIERS');
