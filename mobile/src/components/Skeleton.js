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
import { Card, RowGroup } from './Card';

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

export function SkeletonBlock({ width = '100%', height = SPACING.md, borderRadius = RADII.input }) {
  return <View style={{ width, height, borderRadius, backgroundColor: useColors().border }} />;
}

/** The shape of a ListRow. `leading` replaces the block of its icon tile. */
export function SkeletonRow({ leading }) {
  return (
    <View style={styles.row}>
      {leading ?? <SkeletonBlock width={SIZES.iconTile} height={SIZES.iconTile} />}
      <View style={styles.lines}>
        <SkeletonBlock width="55%" height={SPACING.lg} />
        <SkeletonBlock width="80%" />
      </View>
    </View>
  );
}

/** The shape of a RowGroup. */
export function SkeletonRowGroup({ count }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.groupedRow}>
            <SkeletonRow />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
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
  groupedRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
