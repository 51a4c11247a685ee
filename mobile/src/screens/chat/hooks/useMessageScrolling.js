import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../context/ToastContext';

const FAR_FROM_END_DISTANCE = 300;

/** Returns the ref of the message list and the ways to move it. Each function is stable. */
export function useMessageScrolling(rows) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const listRef = useRef(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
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
    setIsFarFromEnd(distanceFromEnd > FAR_FROM_END_DISTANCE);
  }, []);

  // A received message leaves a reader of older ones in place; sending one returns to the end.
  const newestQueuedAt = rows.at(-1).message.queuedAt;
  useEffect(() => {
    if (newestQueuedAt) scrollToEnd();
  }, [newestQueuedAt, scrollToEnd]);

  return { listRef, isFarFromEnd, handleScroll, scrollToEnd, scrollToMessage };
}
