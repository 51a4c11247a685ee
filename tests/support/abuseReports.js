import { openChat, sendChatMessage } from '../../dev/seed/chatMessages.js';

export const SCAM_TEXT = 'Ganaste un premio. Envíame tu código.';

/** Makes `sender` send a message that `reporter` reports. Returns `{ id, mediaUrl }`. */
export async function seedAbuseReport(server, reporter, sender, content = { body: SCAM_TEXT }) {
  const conversationId = await openChat(server, sender, reporter);
  const { messageId, mediaUrl } = await sendChatMessage(server, sender, conversationId, content);
  await server.call('reportAbuse', reporter, { conversationId, messageId, reason: 'scam' });
  return { id: `${conversationId}_${messageId}`, mediaUrl };
}
