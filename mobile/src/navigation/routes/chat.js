export const CHAT_TABS = [];

export const CHAT_ROUTES = [];
