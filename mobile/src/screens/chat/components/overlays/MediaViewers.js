import { summarizeMessage } from '@mapire/domain/chat';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoViewer } from '../../../../components/PhotoViewer';
import { VideoPlayer } from '../../../../components/video/VideoPlayer';
import { ViewerModal } from '../../../../components/ViewerModal';
import { SIZES, SPACING } from '../../../../constants/theme';
import { useConversationContext } from '../../ConversationContext';

export function MessagePhotoViewer({ message, onClose }) {
  return (
    <PhotoViewer
      uris={[message.mediaUrl]}
      title={summarizeMessage(message).text}
      onClose={onClose}
    />
  );
}

export function MessageVideoViewer({ message, onClose }) {
  const insets = useSafeAreaInsets();
  const { voicePlayer } = useConversationContext();
  // Keeps the player's own controls clear of the toolbar and the home bar.
  const playerStyle = {
    flex: 1,
    marginTop: insets.top + SIZES.touchTarget + SPACING.sm,
    marginBottom: insets.bottom,
  };

  useEffect(() => voicePlayer.pausePlayback(), [voicePlayer]);

  return (
    <ViewerModal title={summarizeMessage(message).text} onClose={onClose}>
      <VideoPlayer
        key={message.mediaUrl}
        uri={message.mediaUrl}
        posterUri={message.media.thumbnail}
        shouldAutoplay
        fullscreenOrientation="default"
        style={playerStyle}
      />
    </ViewerModal>
  );
}
