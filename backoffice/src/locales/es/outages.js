export const outages = {};
