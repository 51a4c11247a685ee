import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../../components/Icon';
import { ANIMATION_DURATION_MS, SIZES, SPACING } from '../../../../constants/theme';
import { useDependencies } from '../../../../context/DependenciesContext';

const REPLY_DISTANCE = SIZES.touchTarget;
const MAX_DISTANCE = 1.5 * REPLY_DISTANCE;

/** Calls `onReply` when its children are dragged to the right and released. */
export function SwipeToReply({ isEnabled, onReply, style, children }) {
  const { haptics } = useDependencies().device;
  const distance = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: distance.get() / MAX_DISTANCE }));

  function handleReply() {
    haptics.playSelectionFeedback();
    onReply();
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(SPACING.lg)
    .failOffsetY([-SPACING.md, SPACING.md])
    .onUpdate(({ translationX }) => distance.set(clamp(translationX, 0, MAX_DISTANCE)))
    .onEnd(({ translationX }) => {
      if (translationX >= REPLY_DISTANCE) scheduleOnRN(handleReply);
      distance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  return (
    <View>
      <Animated.View style={[styles.icon, iconStyle]}>
        <Icon name="arrow-undo" color="primary" />
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[style, contentStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
});
