import { AbuseReportSheet } from './AbuseReportSheet';
import { BlockSheet, ConversationMenu } from './ConversationMenu';
import { MessagePhotoViewer, MessageVideoViewer } from './MediaViewers';
import { DeleteMessageSheet, MessageMenu } from './MessageMenu';

const CONVERSATION_OVERLAYS = { conversationMenu: ConversationMenu, block: BlockSheet };

const MESSAGE_OVERLAYS = {
  messageMenu: MessageMenu,
  deleteMessage: DeleteMessageSheet,
  reportAbuse: AbuseReportSheet,
  photo: MessagePhotoViewer,
  video: MessageVideoViewer,
};

/** The sheet or viewer called `name`. One that shows a message closes when that is deleted. */
export function ConversationOverlay({ name, message, onClose }) {
  const hasContent = message !== undefined && !message.deletedAt;
  const Overlay = CONVERSATION_OVERLAYS[name] ?? (hasContent && MESSAGE_OVERLAYS[name]);
  return Overlay && <Overlay message={message} onClose={onClose} />;
}
