import { getCategory } from '@mapire/domain/reports';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { SPACING } from '../../../constants/theme';

const BASIC_SERVICES = getCategory({ category: 'services' }).subcategories;

export function QuickReportTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderTile({ id, icon, tone }) {
    const service = t(`home.quickReport.services.${id}`);
    return (
      <Card
        key={id}
        aria-label={t('home.quickReport.label', { service: service.toLowerCase() })}
        onPress={() => navigation.navigate('NewReport', { category: 'services', subcategory: id })}
        style={styles.tile}
      >
        <Icon name={icon} size="lg" color={tone} />
        <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={1.2}>
          {service}
        </AppText>
      </Card>
    );
  }

  return (
    <Section
      title={t('home.quickReport.title')}
      action={{
        label: t('home.quickReport.other'),
        onPress: () => navigation.navigate('NewReport'),
      }}
    >
      <View style={styles.tiles}>{BASIC_SERVICES.map(renderTile)}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
});
