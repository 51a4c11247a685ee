export const PROFILE_WRITE_HANDLERS = {};
