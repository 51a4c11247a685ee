export const MARKET_TABS = [];

export const MARKET_ROUTES = [];
