export { findUser } from './findUser.js';
export { openConversation } from './openConversation.js';
export { registerChatAttachment } from './registerChatAttachment.js';
export { reportAbuse } from './reportAbuse.js';
export { syncMessage } from './syncMessage.js';
export { syncPendingMessages } from './syncPendingMessages.js';
export { syncReadMarker } from './syncReadMarker.js';
