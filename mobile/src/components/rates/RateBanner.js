import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useRate } from '../../hooks/useRate';
import { Card, RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { Skeleton, SkeletonRow } from '../Skeleton';
import { RateSummary } from './RateSummary';

/** Home's exchange rate. It opens the converter. */
export function RateBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: rate, isStale, error, refetch } = useRate();

  if (rate !== undefined) {
    const openConverter = () => navigation.navigate('RateConverter');
    return <RateSummary rate={rate} isStale={isStale} onPress={openConverter} />;
  }
  if (error) {
    return (
      <RowGroup>
        <ListRow
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('rates.loadFailed')}
          actionLabel={t('rates.reload')}
          onPress={refetch}
        />
      </RowGroup>
    );
  }
  return (
    <Skeleton>
      <Card style={styles.skeleton}>
        <SkeletonRow />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingVertical: SPACING.md },
});
