export { registerPushToken, unregisterPushToken } from './pushTokens.js';
export { sendPendingPushes } from './sendPendingPushes.js';
