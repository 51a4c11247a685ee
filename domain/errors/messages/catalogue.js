export const CATALOGUE_ERROR_MESSAGES = {};
