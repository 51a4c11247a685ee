import { parseMessageBody } from '@mapire/domain/chat';
import { useDependencies } from '../../../context/DependenciesContext';
import { useSaveState, useStoreValue } from '../../../context/StoreContext';
import { useWriteQueue } from '../../../context/UserContext';
import { buildMessageWrite } from '../../../offline/writes/chatWrites';
import { chatStore, getDraft, updateDraft } from '../../../stores/chatStore';
import { useConversationContext } from '../ConversationContext';

/** Returns the saved draft of the open conversation, with `saveDraft(changes)` and `sendDraft`. */
export function useDraft() {
  const { conversationId } = useConversationContext();
  const { haptics } = useDependencies().device;
  const writeQueue = useWriteQueue();
  const saveChatState = useSaveState(chatStore);
  const { text, replyTo } = useStoreValue(chatStore, (state) => getDraft(state, conversationId));

  // Keeps what the user typed while the message was being saved.
  function clearSentText(state) {
    const remainingText = getDraft(state, conversationId).text.replace(text, '');
    return updateDraft(state, conversationId, { text: remainingText, replyTo: null });
  }

  /** Queues the draft as a text, or as the caption of the first of `attachments`. */
  async function sendDraft([firstAttachment, ...otherAttachments] = []) {
    const body = parseMessageBody(firstAttachment?.kind ?? 'text', text);
    const contents = [
      { body, replyTo, attachment: firstAttachment },
      ...otherAttachments.map((attachment) => ({ body: null, replyTo: null, attachment })),
    ];
    await writeQueue.enqueueWrites(
      contents.map((content) => buildMessageWrite(conversationId, content)),
    );
    haptics.playSendFeedback();
    await saveChatState(clearSentText);
  }

  return {
    text,
    replyTo,
    sendDraft,
    saveDraft: (changes) => saveChatState((state) => updateDraft(state, conversationId, changes)),
  };
}
