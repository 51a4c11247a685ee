import { formatDateTime } from '@mapire/domain/formats';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { AREA_TILES } from '../../../constants/areaTiles';
import { SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useMarkNotificationsRead } from '../../../hooks/useMarkNotificationsRead';
import { useNow } from '../../../hooks/useNow';
import { useOpenDeepLink } from '../../../hooks/useOpenDeepLink';

const READ_ICONS_BY_GROUP = {
  reports: 'megaphone-outline',
  orders: 'cube-outline',
  payments: 'wallet-outline',
  instalments: 'calendar-outline',
};

export const NotificationCard = memo(function NotificationCard({
  group,
  title,
  body,
  deepLink,
  isRead,
  createdAt,
}) {
  const { t } = useTranslation();
  const markRead = useMarkNotificationsRead();
  const openDeepLink = useOpenDeepLink();
  const hasLargeText = useHasLargeText();
  const dateTime = formatDateTime(createdAt, useNow());
  const tile = isRead ? { icon: READ_ICONS_BY_GROUP[group], tone: 'neutral' } : AREA_TILES[group];

  function openNotification() {
    // The screen shows the latest state, so its earlier notifications count as read too.
    if (!isRead) markRead({ deepLink, createdUntil: createdAt });
    openDeepLink(deepLink);
  }

  return (
    <Card
      aria-label={[!isRead && t('inbox.unread'), title, body, dateTime].filter(Boolean).join(', ')}
      onPress={openNotification}
      style={styles.card}
    >
      {!hasLargeText && <IconTile {...tile} />}
      <View style={styles.texts}>
        <AppText variant="rowTitle" weight={isRead ? 'semibold' : 'bold'}>
          {title}
        </AppText>
        <AppText color={isRead ? 'textSecondary' : 'text'}>{body}</AppText>
        <AppText variant="caption" color="textSecondary">
          {dateTime}
        </AppText>
      </View>
      {!isRead && <Icon name="ellipse" size="xs" color="primary" style={styles.unreadMark} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
  unreadMark: { marginTop: SPACING.xs },
});
