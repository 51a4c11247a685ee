import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

/** Pulses its SkeletonBlock children, and reads as one "loading" element. */
export function Skeleton({ children, style }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = SPACING.md }) {
  return <View style={[styles.block, { width, height, backgroundColor: useColors().border }]} />;
}

/** The shape of a ListRow. */
export function SkeletonRow() {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={SIZES.iconTile} height={SIZES.iconTile} />
      <View style={styles.lines}>
        <SkeletonBlock width="55%" height={SPACING.lg} />
        <SkeletonBlock width="80%" />
      </View>
    </View>
  );
}

export function SkeletonCards({ count }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonRow />
          <SkeletonBlock height={SPACING.xs} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  block: { borderRadius: RADII.input },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
