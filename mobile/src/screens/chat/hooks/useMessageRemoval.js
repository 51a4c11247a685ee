import { useSaveState } from '../../../context/StoreContext';
import { useWriteQueue } from '../../../context/UserContext';
import { buildMessageDeletionWrite } from '../../../offline/writes/chatWrites';
import { chatStore, getDraft, updateDraft } from '../../../stores/chatStore';

/** Returns the ways to take back an own `message`. */
export function useMessageRemoval(message) {
  const writeQueue = useWriteQueue();
  const saveChatState = useSaveState(chatStore);
  const { id, conversationId, body, replyTo } = message;

  /** Cancels the message while it is only on this phone, and otherwise deletes it for both. */
  async function removeMessage() {
    const isUploaded = writeQueue.store
      .getState()
      .items.some((item) => item.id === id && item.mediaUrl);
    const isDiscarded = await writeQueue.discardItem(id);
    if (!isDiscarded || isUploaded) {
      await writeQueue.enqueueWrites([buildMessageDeletionWrite(message)]);
    }
  }

  /** Moves a refused text back into the draft. It is saved before it leaves the queue. */
  async function editMessage() {
    const isSaved = await saveChatState((state) => {
      const text = [body, getDraft(state, conversationId).text].filter(Boolean).join('\n');
      return updateDraft(state, conversationId, { text, replyTo });
    });
    if (isSaved) await removeMessage();
  }

  return { removeMessage, editMessage };
}
