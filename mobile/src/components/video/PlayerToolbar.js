import { formatPlaybackRate } from '@mapire/domain/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { ChipGroup } from '../ChipGroup';
import { IconButton } from '../IconButton';

const RATE_OPTIONS = [1, 1.25, 1.5, 2].map((value) => ({
  value,
  label: formatPlaybackRate(value),
}));

export function PlayerToolbar({ playbackRate, onPlaybackRateChange, isStarted, onFullscreen }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.toolbar, { borderColor: colors.border }]}>
      <View style={styles.rates}>
        <ChipGroup
          isScrollable
          label={t('media.player.playbackRate')}
          options={RATE_OPTIONS}
          value={playbackRate}
          onChange={onPlaybackRateChange}
        />
      </View>
      <IconButton
        icon="scan-outline"
        label={t('media.player.fullscreen')}
        isDisabled={!isStarted}
        onPress={onFullscreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
  },
  rates: { flex: 1 },
});
