export const TOPUP_ERROR_MESSAGES = {};
