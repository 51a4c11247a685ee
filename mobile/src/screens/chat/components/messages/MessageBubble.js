import { summarizeMessage } from '@mapire/domain/chat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../../components/Touchable';
import { RADII, SPACING } from '../../../../constants/theme';
import { useColors } from '../../../../context/ThemeContext';
import { useConversationContext } from '../../ConversationContext';
import { Quote } from '../Quote';
import { VoiceNote } from '../VoiceNote';
import { PhotoTile, VideoTile } from './MediaTiles';
import { MessageStamp, StampSpacer } from './MessageStamp';
import { MessageText } from './MessageText';
import { UploadProgress } from './UploadProgress';

const MEDIA_WIDTH = 256;

const APPEARANCES = {
  own: {
    fill: 'primary',
    border: 'primary',
    text: 'onPrimary',
    link: 'onPrimary',
    stamp: 'onPrimary',
  },
  received: {
    fill: 'surface',
    border: 'border',
    text: 'text',
    link: 'primary',
    stamp: 'textSecondary',
  },
  deleted: { fill: 'background', border: 'border', text: 'textSecondary', stamp: 'textSecondary' },
};

function getAppearance({ message, isOwn }) {
  if (message.deletedAt) return APPEARANCES.deleted;
  return isOwn ? APPEARANCES.own : APPEARANCES.received;
}

function MessageMedia({ message, isOwn, onLongPress }) {
  const { id, kind, media, mediaUrl } = message;
  if (kind === 'audio')
    return <VoiceNote {...media} noteId={id} uri={mediaUrl} isOnPrimary={isOwn} />;
  const Tile = kind === 'image' ? PhotoTile : VideoTile;
  return <Tile message={message} isOwn={isOwn} onLongPress={onLongPress} />;
}

export function MessageBubble({ row, onQuotePress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { openOverlay } = useConversationContext();
  const { message, isOwn, quote, isGroupEnd } = row;
  const appearance = getAppearance(row);
  const text = message.deletedAt ? summarizeMessage(message).text : message.body;
  const openMenu = () => openOverlay('messageMenu', message);

  // Its children are separate controls, so a screen reader opens the menu from the stamp instead.
  return (
    <Touchable
      role={undefined}
      accessible={false}
      disabled={Boolean(message.deletedAt)}
      onPress={openMenu}
      onLongPress={openMenu}
      style={[
        styles.bubble,
        message.media && styles.mediaBubble,
        isGroupEnd && (isOwn ? styles.ownTail : styles.receivedTail),
        { backgroundColor: colors[appearance.fill], borderColor: colors[appearance.border] },
      ]}
    >
      {quote && (
        <Touchable
          aria-label={t('chat.message.quote', { text: summarizeMessage(quote).text })}
          onPress={() => onQuotePress(quote.id)}
          onLongPress={openMenu}
        >
          <Quote message={quote} />
        </Touchable>
      )}
      {message.isUploading && <UploadProgress message={message} />}
      {message.media && <MessageMedia message={message} isOwn={isOwn} onLongPress={openMenu} />}
      {Boolean(text) && (
        <MessageText text={text} color={appearance.text} linkColor={appearance.link}>
          <StampSpacer row={row} />
        </MessageText>
      )}
      <MessageStamp
        row={row}
        color={appearance.stamp}
        isOverMedia={!text && message.kind !== 'audio'}
        onPress={openMenu}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', padding: SPACING.xs - 1, borderRadius: RADII.card, borderWidth: 1 },
  mediaBubble: { width: MEDIA_WIDTH },
  ownTail: { borderBottomRightRadius: SPACING.xs },
  receivedTail: { borderBottomLeftRadius: SPACING.xs },
});
