import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useColor } from '../context/ThemeContext';

/** A segmented bar. It is decorative: the status is always written beside it. */
export function StepProgress({
  stepCount,
  completedCount,
  color = 'primary',
  trackColor = 'border',
}) {
  const completedColor = useColor(color);
  const remainingColor = useColor(trackColor);
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < completedCount ? completedColor : remainingColor },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
});
