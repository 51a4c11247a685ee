export const BILL_PAYMENT_KINDS = {};
