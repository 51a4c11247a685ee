export const billers = {};
