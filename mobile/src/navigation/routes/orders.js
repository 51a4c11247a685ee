export const ORDER_ROUTES = [];
