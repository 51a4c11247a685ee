export const BILL_ERROR_MESSAGES = {};
