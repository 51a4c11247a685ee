import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Returns props for a ScrollView that the keyboard shrinks. They centre its focused field, which
 * iOS would leave out of view. KeyboardAwareScrollView would make room for the keyboard twice.
 */
export function useFocusedFieldScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    function centerField(_left, top, _width, height) {
      const y = Math.max(0, top + (height - viewportHeight.current) / 2);
      scrollViewRef.current?.scrollTo({ y });
    }
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, centerField),
    );
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef,
    onLayout({ nativeEvent }) {
      viewportHeight.current = nativeEvent.layout.height;
    },
  };
}
