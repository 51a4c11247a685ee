import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { useQueuedItems, useWriteQueue } from '../context/UserContext';
import { needsUpload } from '../offline/queueScheduling';
import { AppText } from './AppText';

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

  const label = t('common.uploading', { count: uploadCount });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.indicator, { top: insets.top }]}
    >
      <View style={{ backgroundColor: colors.primaryTint }}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
      <View style={[styles.label, { backgroundColor: colors.primaryTint }]}>
        <AppText variant="badge" color="primary" allowFontScaling={false}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  bar: { height: 3 },
  // Above the header's icons, where it covers no title.
  label: {
    alignSelf: 'flex-end',
    marginRight: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    borderBottomLeftRadius: SPACING.sm,
    borderBottomRightRadius: SPACING.sm,
  },
});
