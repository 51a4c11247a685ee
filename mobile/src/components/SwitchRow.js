import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, RADII } from '../constants/theme';
import { useDependencies } from '../context/DependenciesContext';
import { useColors } from '../context/ThemeContext';
import { ListRow } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

function SwitchIndicator({ isOn }) {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.borderStrong }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbPosition]} />
    </View>
  );
}

/** A ListRow that is one switch. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const { haptics } = useDependencies().device;

  function toggleValue() {
    haptics.playSelectionFeedback();
    onChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={toggleValue}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
