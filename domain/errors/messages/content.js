export const CONTENT_ERROR_MESSAGES = {};
