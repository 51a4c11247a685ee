import { formatContact } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { MAX_FONT_SCALES, SIZES, SPACING } from '../../../constants/theme';
import { useIsOffline } from '../../../context/NetworkContext';
import { useStoreValue } from '../../../context/StoreContext';
import { chatStore } from '../../../stores/chatStore';
import { useConversationContext } from '../ConversationContext';
import { PeerAvatar } from './PeerAvatar';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALES.bar };

export function ConversationHeader({ messages }) {
  const { t } = useTranslation();
  const { peer, openOverlay } = useConversationContext();
  const isOffline = useIsOffline();
  const contact = useStoreValue(chatStore, (state) => state.contacts[peer.id]);

  function openMenu() {
    const newestReceived = messages.find(
      ({ senderId, deletedAt }) => senderId === peer.id && !deletedAt,
    );
    openOverlay('conversationMenu', newestReceived);
  }

  const menuButton = (
    <IconButton icon="ellipsis-vertical" label={t('chat.conversation.menu')} onPress={openMenu} />
  );

  return (
    <>
      <ScreenHeader actions={!peer.isDeleted && menuButton}>
        <View style={styles.peer}>
          <PeerAvatar fullName={peer.isDeleted ? null : peer.fullName} size={SIZES.chip} />
          <View style={styles.lines}>
            <AppText variant="rowTitle" role="heading" {...LINE_PROPS}>
              {peer.fullName}
            </AppText>
            <AppText variant="caption" color="textSecondary" {...LINE_PROPS}>
              {contact && !peer.isDeleted
                ? formatContact(contact)
                : t('chat.conversation.subtitle')}
            </AppText>
          </View>
        </View>
      </ScreenHeader>
      {!isOffline && <Divider />}
    </>
  );
}

const styles = StyleSheet.create({
  peer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1 },
});
