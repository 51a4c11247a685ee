import { formatFileSize } from '@mapire/domain/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { RADII, SPACING } from '../../../../constants/theme';
import { useColors } from '../../../../context/ThemeContext';
import { useWriteQueue } from '../../../../context/UserContext';
import { useConversationContext } from '../../ConversationContext';

/** The progress and the Cancel button of an own bubble whose file has not been uploaded. */
export function UploadProgress({ message }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().onPrimary;
  const { openOverlay } = useConversationContext();
  const progress = useStore(useWriteQueue().store, (state) => state.uploadProgressById[message.id]);
  const percent = Math.round(100 * (progress ?? 0));
  const labelKey = progress === undefined ? 'uploadWaiting' : 'uploadProgress';

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="badge" weight="semibold" color="onPrimary" isNumeric>
          {t(`chat.message.${labelKey}`, {
            percent,
            size: formatFileSize(message.media.sizeBytes),
          })}
        </AppText>
        <View>
          <View style={[styles.bar, styles.track, { backgroundColor }]} />
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
        </View>
      </View>
      <IconButton
        icon="close-circle"
        label={t('chat.message.cancelSending')}
        color="onPrimary"
        onPress={() => openOverlay('deleteMessage', message)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.sm },
  progress: { flex: 1, gap: SPACING.xs },
  bar: { height: SPACING.xs, borderRadius: RADII.pill },
  track: { position: 'absolute', width: '100%', opacity: 0.3 },
});
