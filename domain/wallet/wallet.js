/** A user has no wallet document until their first cashback or refund. */
export const EMPTY_WALLET = { balanceUsdCents: 0, points: 0 };

export const WALLET_TRANSACTION_TYPES = ['cashback', 'spend', 'topup', 'bill', 'refund'];
