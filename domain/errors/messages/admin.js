export const ADMIN_ERROR_MESSAGES = {};
