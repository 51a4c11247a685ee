export const COURSE_WRITE_HANDLERS = {};
