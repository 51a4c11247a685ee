import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadNotifications } from '../hooks/useUnreadNotifications';
import { IconButton } from './IconButton';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadCount } = useUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? t('inbox.buttonWithUnread', { unreadCount }) : t('inbox.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
