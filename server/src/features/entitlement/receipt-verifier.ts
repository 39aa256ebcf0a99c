import type { Plan } from '../../lib/vocabulary.ts';

export interface Purchase {
  plan: Plan;
  expiresAt: string | null;
}

export interface ReceiptVerifier {
  /** Returns the purchase that `receipt` proves for `userId`, or null if it proves none. */
  verifyReceipt: (receipt: string, userId: string) => Promise<Purchase | null>;
}

/** No app store is connected, so no receipt is genuine. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};
