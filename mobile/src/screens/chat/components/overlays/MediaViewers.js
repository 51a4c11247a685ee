import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../../components/IconButton';
import { PhotoViewer } from '../../../../components/PhotoViewer';
import { VideoPlayer } from '../../../../components/video/VideoPlayer';
import { BRAND_COLORS, SPACING } from '../../../../constants/theme';
import { useConversationContext } from '../../ConversationContext';
import { MessageSummary } from '../MessageSummary';

export function MessagePhotoViewer({ message, onClose }) {
  return <PhotoViewer uris={[message.mediaUrl]} onClose={onClose} />;
}

export function MessageVideoViewer({ message, onClose }) {
  const { t } = useTranslation();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const { voicePlayer } = useConversationContext();

  useEffect(() => voicePlayer.pausePlayback(), [voicePlayer]);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.viewer, { paddingTop, paddingBottom }]}>
        <View style={styles.toolbar}>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={BRAND_COLORS.white}
            onPress={onClose}
          />
          <MessageSummary message={message} variant="rowTitle" color={BRAND_COLORS.white} />
        </View>
        <VideoPlayer
          key={message.mediaUrl}
          uri={message.mediaUrl}
          shouldAutoplay
          fullscreenOrientation="default"
          style={styles.viewer}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: BRAND_COLORS.black },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingRight: SPACING.lg,
  },
});
