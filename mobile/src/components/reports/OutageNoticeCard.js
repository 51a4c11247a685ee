import { formatTimeAgo } from '@mapire/domain/formats';
import { getProblem } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconText } from '../IconText';

/** `isProblemNamed` suits a screen that does not already say which problem the notice is about. */
export function OutageNoticeCard({ notice, isProblemNamed = false }) {
  const { t } = useTranslation();
  const timeAgo = formatTimeAgo(notice.publishedAt, useNow());
  const { icon, tone, label } = getProblem(notice);

  return (
    <Card style={styles.card}>
      <IconText icon={isProblemNamed ? icon : 'megaphone'} color={tone} weight="bold">
        {`${isProblemNamed ? label : t('outages.noticeHeading')} · ${timeAgo}`}
      </IconText>
      <AppText selectable>{notice.text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
