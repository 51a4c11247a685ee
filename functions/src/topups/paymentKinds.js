export const TOPUP_PAYMENT_KINDS = {};
