export const COURSE_PAYMENT_KINDS = {};
