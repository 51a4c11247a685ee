import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RADII, SPACING } from '../../../constants/theme';
import { useColors } from '../../../context/ThemeContext';
import { useConversationContext } from '../ConversationContext';
import { MessageSummary } from './MessageSummary';

/** The sender and the start of `message`, for a reply or a sheet. */
export function Quote({ message, style }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { peer } = useConversationContext();

  return (
    <View style={[styles.quote, { backgroundColor: colors.primaryTint }, style]}>
      <View style={[styles.accent, { backgroundColor: colors.primary }]} />
      <View style={styles.lines}>
        <AppText variant="caption" weight="bold" color="primary" numberOfLines={1}>
          {message.senderId === peer.id ? peer.fullName : t('chat.you')}
        </AppText>
        <MessageSummary message={message} variant="caption" color="text" numberOfLines={2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADII.input },
  accent: { width: SPACING.xs, borderRadius: RADII.pill },
  lines: { flexShrink: 1 },
});
