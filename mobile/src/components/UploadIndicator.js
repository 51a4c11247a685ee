import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { useQueuedItems, useWriteQueue } from '../context/UserContext';
import { needsUpload } from '../offline/queueScheduling';

const MIN_BAR_PERCENT = 8;

function selectUploadPercent({ uploadProgressById }) {
  const fractions = Object.values(uploadProgressById);
  if (fractions.length === 0) return null;
  return Math.round((100 * fractions.reduce((sum, fraction) => sum + fraction)) / fractions.length);
}

/** A bar over every screen while the write queue uploads a file. */
export function UploadIndicator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const percent = useStore(useWriteQueue().store, selectUploadPercent);
  const uploadCount = useQueuedItems((item) => needsUpload(item) && !item.refusal).length;
  if (percent === null || uploadCount === 0) return null;

  const width = `${Math.max(percent, MIN_BAR_PERCENT)}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.uploading', { count: uploadCount })}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.track, { top: insets.top, backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  bar: { height: SPACING.xs },
});
