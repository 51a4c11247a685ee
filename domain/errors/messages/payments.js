export const PAYMENT_ERROR_MESSAGES = {};
