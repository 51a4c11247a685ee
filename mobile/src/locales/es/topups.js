export const topups = {};
