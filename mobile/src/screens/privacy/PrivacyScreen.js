import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandBackground } from '../../components/BrandBackground';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AREA_TILES } from '../../constants/areaTiles';
import { BRAND_COLORS, RADII, SPACING } from '../../constants/theme';

const TOPICS = [
  { name: 'reports', ...AREA_TILES.reports },
  { name: 'identity', icon: 'id-card', tone: 'primary' },
  { name: 'indigenousProfile', icon: 'leaf', tone: 'success' },
  { name: 'location', icon: 'location', tone: 'pink' },
  { name: 'chat', ...AREA_TILES.chat },
  { name: 'payments', ...AREA_TILES.payments },
  { name: 'phone', icon: 'phone-portrait', tone: 'warning' },
  { name: 'servers', icon: 'server', tone: 'neutral' },
  { name: 'deletion', icon: 'trash', tone: 'error' },
];

function TopicCard({ name, icon, tone }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.topicHeader}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="heading" role="heading" style={styles.topicTitle}>
          {t(`privacy.topics.${name}.title`)}
        </AppText>
      </View>
      {t(`privacy.topics.${name}.paragraphs`, { returnObjects: true }).map((paragraph) => (
        <AppText key={paragraph} color="textSecondary">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollContent tabIndex={0}>
        <BrandBackground style={styles.summary}>
          <Icon name="shield-checkmark" size="xl" color={BRAND_COLORS.gold} />
          <AppText variant="title" color={BRAND_COLORS.white}>
            {t('privacy.summaryTitle')}
          </AppText>
          <AppText color={BRAND_COLORS.textOnBrand}>{t('privacy.summary')}</AppText>
        </BrandBackground>
        {TOPICS.map((topic) => (
          <TopicCard key={topic.name} {...topic} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADII.sheet },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  topicTitle: { flex: 1 },
});
