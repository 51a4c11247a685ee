export const ORDER_PAYMENT_KINDS = {};
