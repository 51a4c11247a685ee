import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../context/ToastContext';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

/** The list is at its end within this fraction of its height, which is less than one row. */
export const END_THRESHOLD = 0.04;
// Longer than the scroll to a new message, during which the button would flash.
const JUMP_BUTTON_DELAY_MS = 400;

/** Returns the ref of the message list and the ways to move it. Each function is stable. */
export function useMessageScrolling(rows) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const listRef = useRef(null);
  const [isAboveEnd, setIsAboveEnd] = useState(false);
  const showsJumpButton = useDebouncedValue(isAboveEnd, JUMP_BUTTON_DELAY_MS) && isAboveEnd;
  const scrollToEnd = useCallback(() => listRef.current.scrollToEnd({ animated: true }), []);

  const scrollToMessage = useCallback(
    (messageId) => {
      const list = listRef.current;
      const index = list.props.data.findIndex(({ message }) => message.id === messageId);
      if (index === -1) showToast({ message: t('chat.conversation.quoteNotLoaded') });
      else list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    },
    [showToast, t],
  );

  const handleScroll = useCallback(({ nativeEvent }) => {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAboveEnd(distanceFromEnd > END_THRESHOLD * layoutMeasurement.height);
  }, []);

  // A received message leaves a reader of older ones in place; sending one returns to the end.
  const newestQueuedAt = rows.at(-1).message.queuedAt;
  useEffect(() => {
    if (newestQueuedAt) scrollToEnd();
  }, [newestQueuedAt, scrollToEnd]);

  return { listRef, showsJumpButton, handleScroll, scrollToEnd, scrollToMessage };
}
