import { formatLongDate } from '@mapire/domain/formats';
import { formatFileSize, MEDIA_TYPES } from '@mapire/domain/media';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { SPACING } from '../../../constants/theme';
import { useNow } from '../../../hooks/useNow';

/** An item's badges, title, date and size. The size of a video given by URL is unknown. */
export function MediaHeading({ item, style }) {
  const { t } = useTranslation();
  const now = useNow();
  const { label, tone } = MEDIA_TYPES[item.type];
  const facts = [
    t('media.published', { date: formatLongDate(item.publishedAt, now) }),
    item.sizeBytes && formatFileSize(item.sizeBytes),
  ];

  return (
    <View style={style}>
      <View style={styles.badges}>
        <Badge label={label} tone={tone} />
        <Badge label={t('media.exclusive')} tone="warning" icon="star" />
      </View>
      <AppText variant="heading" role="heading">
        {item.title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.sm },
});
