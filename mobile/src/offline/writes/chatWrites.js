export const CHAT_WRITE_HANDLERS = {};
