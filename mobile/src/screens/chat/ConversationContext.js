import { createContext, use } from 'react';

export const ConversationContext = createContext(null);

/**
 * Returns `{ conversationId, peer, canSend, voicePlayer, startReply, openOverlay }`. The
 * value does not change with the messages or the draft, so a message row can read it.
 */
export function useConversationContext() {
  return use(ConversationContext);
}
