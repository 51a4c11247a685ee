import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardChatScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../../components/Button';
import { CountBadge } from '../../../../components/CountBadge';
import { IconButton } from '../../../../components/IconButton';
import { LoadError, QueryContent } from '../../../../components/QueryContent';
import { FLOATING_SHADOW, SPACING } from '../../../../constants/theme';
import { useUnreadCount } from '../../../../hooks/useUnreadMessageCount';
import { END_THRESHOLD, useMessageScrolling } from '../../hooks/useMessageScrolling';
import { useReadMarker } from '../../hooks/useReadMarker';
import { MessagesSkeleton } from '../Skeletons';
import { MessageRow } from './MessageRow';

const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};
const START_THRESHOLD = 0.1;

const getRowKey = ({ message }) => message.id;
const getRowType = ({ message }) => message.kind;

/** Lifts the messages with the keyboard, as far as ScreenFooter lifts the composer. */
function ChatScrollView(props) {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

const renderScrollView = (props) => <ChatScrollView {...props} />;

function OlderPageStatus({ olderPage }) {
  const { t } = useTranslation();
  if (olderPage.error)
    return <LoadError error={olderPage.error} onRetry={olderPage.run} isCompact />;
  return (
    <Button
      variant="plain"
      label={t('chat.conversation.loadOlder')}
      isBusy={olderPage.isPending}
      onPress={olderPage.run}
    />
  );
}

function JumpButton({ conversation, onPress }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const count = useUnreadCount([conversation]);
  const labelParts = [
    t('chat.conversation.jumpToLatest'),
    count > 0 && t('chat.list.unread', { count }),
  ];
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.jumpPosition}>
      <IconButton
        icon="chevron-down"
        label={labelParts.filter(Boolean).join(', ')}
        fill="surface"
        onPress={onPress}
        style={styles.jumpButton}
      />
      <CountBadge count={count} style={styles.jumpBadge} />
    </KeyboardStickyView>
  );
}

/** Returns the row of the first unread message, or undefined to open at the end. */
function getInitialIndex(rows, hasOlderPage) {
  const unreadIndex = rows.findIndex(({ isFirstUnread }) => isFirstUnread);
  const mayBeOnOlderPage = unreadIndex === 0 && hasOlderPage;
  return unreadIndex === -1 || mayBeOnOlderPage ? undefined : unreadIndex;
}

export function MessageScroller({ conversation, rows, history }) {
  const { hasOlderPage, olderPage } = history;
  const [initialIndex] = useState(() => getInitialIndex(rows, hasOlderPage));
  const markRowsShown = useReadMarker(conversation, rows);
  const { listRef, showsJumpButton, handleScroll, scrollToEnd, scrollToMessage } =
    useMessageScrolling(rows);
  const renderRow = useCallback(
    ({ item }) => <MessageRow row={item} onQuotePress={scrollToMessage} />,
    [scrollToMessage],
  );

  function handleStartReached() {
    if (hasOlderPage && !olderPage.error) olderPage.run();
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        initialScrollIndex={initialIndex}
        onStartReached={handleStartReached}
        onStartReachedThreshold={START_THRESHOLD}
        onEndReached={markRowsShown}
        onEndReachedThreshold={END_THRESHOLD}
        onScroll={handleScroll}
        ListHeaderComponent={
          <QueryContent query={history} skeleton={<MessagesSkeleton />} isCompact>
            {() => hasOlderPage && <OlderPageStatus olderPage={olderPage} />}
          </QueryContent>
        }
        ListHeaderComponentStyle={styles.header}
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {showsJumpButton && <JumpButton conversation={conversation} onPress={scrollToEnd} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  jumpPosition: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
  jumpButton: { boxShadow: FLOATING_SHADOW },
  jumpBadge: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs, pointerEvents: 'none' },
});
