import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { RateSummary } from '../../components/rates/RateSummary';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useRate } from '../../hooks/useRate';
import { ConverterFields } from './components/ConverterFields';
import { RateHistory } from './components/RateHistory';

export function RateConverterScreen() {
  const { t } = useTranslation();
  const rateQuery = useRate();

  const renderContent = (rate) =>
    rate ? (
      <>
        <RateSummary rate={rate} isStale={rateQuery.isStale} />
        <ConverterFields usdToVes={rate.usdToVes} />
        <RateHistory rates={rateQuery.latestRates} currentDate={rate.date} />
      </>
    ) : (
      <EmptyState
        icon="trending-up"
        tone="warning"
        title={t('rates.noRate.title')}
        message={t('rates.noRate.message')}
        action={{ label: t('rates.reload'), onPress: rateQuery.refetch }}
      />
    );

  return (
    <Screen
      header={<ScreenHeader title={t('rates.converter.title')} />}
      offlineMessage={rateQuery.data ? t('rates.converter.offline') : undefined}
    >
      <ScrollContent onRefresh={rateQuery.refetch}>
        <QueryContent query={rateQuery} skeleton={<SkeletonCards count={3} />}>
          {renderContent}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
