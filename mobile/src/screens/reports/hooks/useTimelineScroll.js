import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** `scrollToTimelineEnd` moves the end of the timeline, where a new comment appears, to mid-screen. */
export function useTimelineScroll() {
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const timelineBottom = useRef(0);

  function measureTimeline({ nativeEvent: { layout } }) {
    timelineBottom.current = layout.y + layout.height;
  }

  function scrollToTimelineEnd() {
    scrollRef.current?.scrollTo({
      y: Math.max(0, timelineBottom.current - windowHeight / 2),
      animated: !isMotionReduced,
    });
  }

  return { scrollRef, measureTimeline, scrollToTimelineEnd };
}
