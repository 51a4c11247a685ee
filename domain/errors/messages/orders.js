export const ORDER_ERROR_MESSAGES = {};
