import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../../components/TextButton';
import { MAX_FONT_SCALES, SPACING } from '../../../constants/theme';
import { useMarkNotificationsRead } from '../../../hooks/useMarkNotificationsRead';
import { useUnreadNotifications } from '../../../hooks/useUnreadNotifications';

export function MarkAllReadButton() {
  const { t } = useTranslation();
  const { unreadCount, newestCreatedAt } = useUnreadNotifications();
  const markRead = useMarkNotificationsRead();
  if (unreadCount === 0) return null;

  return (
    <TextButton
      label={t('inbox.markAllRead')}
      aria-label={t('inbox.markAllReadLabel')}
      // The write can wait offline for hours, and what arrives meanwhile has not been seen.
      onPress={() => markRead({ createdUntil: newestCreatedAt })}
      maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: SPACING.xs },
});
