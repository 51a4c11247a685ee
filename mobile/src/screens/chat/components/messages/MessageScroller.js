import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardChatScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { LoadError, QueryContent } from '../../../../components/QueryContent';
import { FLOATING_SHADOW, SPACING } from '../../../../constants/theme';
import { useMessageScrolling } from '../../hooks/useMessageScrolling';
import { MessagesSkeleton } from '../Skeletons';
import { MessageRow } from './MessageRow';

const POSITION_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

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

export function MessageScroller({ rows, history }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasOlderPage, olderPage } = history;
  const { listRef, isFarFromEnd, handleScroll, scrollToEnd, scrollToMessage } =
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
        onStartReached={handleStartReached}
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
      {isFarFromEnd && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.jumpPosition}>
          <IconButton
            icon="chevron-down"
            label={t('chat.conversation.jumpToLatest')}
            fill="surface"
            onPress={scrollToEnd}
            style={styles.jumpButton}
          />
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  jumpPosition: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
  jumpButton: { boxShadow: FLOATING_SHADOW },
});
