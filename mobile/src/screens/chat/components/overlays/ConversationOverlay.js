import { SheetModal } from '../../../../components/Sheet';
import { AbuseReportPanel } from './AbuseReportPanel';
import { BlockPanel, ConversationMenu } from './ConversationMenu';
import { MessagePhotoViewer, MessageVideoViewer } from './MediaViewers';
import { DeleteMessagePanel, MessageMenu } from './MessageMenu';

const CONVERSATION_PANELS = { conversationMenu: ConversationMenu, block: BlockPanel };

const MESSAGE_PANELS = {
  messageMenu: MessageMenu,
  deleteMessage: DeleteMessagePanel,
  reportAbuse: AbuseReportPanel,
};

const MESSAGE_VIEWERS = { photo: MessagePhotoViewer, video: MessageVideoViewer };

/** The sheet or viewer called `name`. One that shows a message closes when that is deleted. */
export function ConversationOverlay({ name, message, onClose }) {
  const hasContent = message !== undefined && !message.deletedAt;
  if (!hasContent && !CONVERSATION_PANELS[name]) return null;

  const Viewer = MESSAGE_VIEWERS[name];
  if (Viewer) return <Viewer message={message} onClose={onClose} />;

  const Panel = CONVERSATION_PANELS[name] ?? MESSAGE_PANELS[name];
  return (
    <SheetModal onClose={onClose}>
      <Panel message={message} onClose={onClose} />
    </SheetModal>
  );
}
