import { getCategory } from '@mapire/domain/reports';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { MAX_FONT_SCALES, SPACING } from '../../../constants/theme';
import { useScaledWindowWidth } from '../../../hooks/useScaledWindowWidth';

const BASIC_SERVICES = getCategory({ category: 'services' }).subcategories;
const MIN_SINGLE_ROW_WIDTH = 280;

export function QuickReportTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flexBasis = useScaledWindowWidth() < MIN_SINGLE_ROW_WIDTH ? '40%' : '20%';

  function renderTile({ id, icon, tone }) {
    const service = t(`home.quickReport.services.${id}`);
    return (
      <Card
        key={id}
        aria-label={t('home.quickReport.label', { service: service.toLowerCase() })}
        onPress={() => navigation.navigate('NewReport', { category: 'services', subcategory: id })}
        style={[styles.tile, { flexBasis }]}
      >
        <Icon name={icon} size="lg" color={tone} />
        <AppText
          variant="caption"
          weight="semibold"
          maxFontSizeMultiplier={MAX_FONT_SCALES.control}
        >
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
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
});
