export const CATALOGUE_ROUTES = [];
