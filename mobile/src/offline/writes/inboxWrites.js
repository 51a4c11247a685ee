export const INBOX_WRITE_HANDLERS = {};
