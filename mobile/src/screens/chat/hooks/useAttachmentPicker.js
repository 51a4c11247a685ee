import { VIDEO_MAX_SECONDS } from '@mapire/domain/chat';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import { usePersistedStore, useSaveState } from '../../../context/StoreContext';
import { useAction } from '../../../hooks/useAction';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { addThumbnail, persistChatPhoto, persistChatVideo } from '../../../offline/chatAttachments';
import { chatStore } from '../../../stores/chatStore';
import { useConversationContext } from '../ConversationContext';

const MAX_PHOTO_COUNT = 6;

export const ATTACHMENT_SOURCES = {
  capturePhoto: { kind: 'image', icon: 'camera', pickFiles: ({ photos }) => photos.capturePhoto() },
  pickPhotos: {
    kind: 'image',
    icon: 'images',
    pickFiles: ({ photos }) => photos.pickPhotos(MAX_PHOTO_COUNT),
  },
  captureVideo: {
    kind: 'video',
    icon: 'videocam',
    pickFiles: ({ videos }) => videos.captureVideo(VIDEO_MAX_SECONDS),
  },
  pickVideo: { kind: 'video', icon: 'film', pickFiles: ({ videos }) => videos.pickVideo() },
};

const RECOVERY_SOURCES = {
  image: { kind: 'image', pickFiles: ({ photos }) => photos.recoverPendingPhotos() },
  video: { kind: 'video', pickFiles: ({ videos }) => videos.recoverPendingVideo() },
};

const PERSIST_FILE_BY_KIND = { image: persistChatPhoto, video: persistChatVideo };

/** The state of the attachment sheet: the files that are picked, checked and not yet sent. */
export function useAttachmentPicker() {
  const { conversationId } = useConversationContext();
  const { device, reportError } = useDependencies();
  const chatState = usePersistedStore(chatStore);
  const saveChatState = useSaveState(chatStore);
  const sheet = useDisclosure();
  const [attachments, setAttachments] = useState([]);
  const isDiscarded = useRef(false);

  const deleteAttachmentFile = ({ file }) => device.files.deleteFile(file.name).catch(reportError);

  async function prepareAttachment(kind, pickedFile) {
    const attachment = await PERSIST_FILE_BY_KIND[kind](device, pickedFile);
    // The message can be sent without a thumbnail.
    return addThumbnail(device, attachment).catch((error) => {
      reportError(error);
      return attachment;
    });
  }

  const picking = useAction(
    async ({ kind, pickFiles }) => {
      isDiscarded.current = false;
      // Android can kill the app behind a picker, so the destination is saved before one opens.
      await saveChatState({ openPicker: { conversationId, kind } });
      const files = await pickFiles(device).finally(() => saveChatState({ openPicker: null }));
      if (files.length > 0) sheet.open();
      for (const file of files) {
        const attachment = await prepareAttachment(kind, file);
        // The user can close the sheet while a file is being prepared.
        if (isDiscarded.current) {
          await deleteAttachmentFile(attachment);
          return;
        }
        setAttachments((current) => [...current, attachment]);
      }
    },
    { onError: sheet.open },
  );

  const recoverInterruptedPick = useEffectEvent(() => {
    const { openPicker } = chatState.getState();
    if (openPicker?.conversationId === conversationId) {
      picking.run(RECOVERY_SOURCES[openPicker.kind]);
    }
  });

  useEffect(() => recoverInterruptedPick(), []);

  /** Closes the sheet and leaves the files to the write queue. */
  function releaseAttachments() {
    sheet.close();
    picking.reset();
    setAttachments([]);
  }

  function discardAttachments() {
    isDiscarded.current = true;
    attachments.forEach(deleteAttachmentFile);
    releaseAttachments();
  }

  return { sheet, picking, attachments, releaseAttachments, discardAttachments };
}
