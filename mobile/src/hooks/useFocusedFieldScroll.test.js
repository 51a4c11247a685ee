import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';

test('centres the focused field in the space that the keyboard leaves', () => {
  const { ref, onLayout } = renderHook(useFocusedFieldScroll).result.current;
  ref.current = { scrollTo: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onMeasure) => onMeasure(16, 400, 288, 50),
  });

  onLayout({ nativeEvent: { layout: { height: 150 } } });
  const [, handleKeyboardShown] = KeyboardEvents.addListener.mock.lastCall;
  handleKeyboardShown();

  expect(ref.current.scrollTo).toHaveBeenCalledWith({ y: 350 });
});
