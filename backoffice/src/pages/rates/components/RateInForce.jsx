import { Alert, SimpleGrid } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { formatDateTime } from '@mapire/domain/formats';
import { formatRate } from '@mapire/domain/money';
import { isRateStale } from '@mapire/domain/rates';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { StatCard } from '../../../components/StatCard.jsx';
import { useIsProviderAvailable } from '../../../hooks/useIsProviderAvailable.js';
import { formatValueDate } from '../formatValueDate.js';

function RateAlert(props) {
  return <Alert icon={<IoAlertCircleOutline size={20} />} {...props} />;
}

/** `rate` is undefined when none is in force. */
export function RateInForce({ rate, now }) {
  const { t } = useTranslation();
  const hasSource = useIsProviderAvailable('rateSource');
  if (!rate) return <RateAlert color="error">{t('rates.noRate')}</RateAlert>;

  const date = formatValueDate(rate.date, now);
  return (
    <>
      {isRateStale(rate, now) && (
        <RateAlert color="warning">{t('rates.stale', { date })}</RateAlert>
      )}
      {!hasSource && <RateAlert color="neutral">{t('rates.noSource')}</RateAlert>}
      <SimpleGrid cols={{ base: 1, md: 3 }} spacing="sm">
        <StatCard label={t('rates.inForce')} value={formatRate(rate.usdToVes)} />
        <StatCard label={t('rates.valueDate')} value={upperFirst(date)} />
        <StatCard label={t('rates.updatedAt')} value={formatDateTime(rate.fetchedAt, now)} />
      </SimpleGrid>
    </>
  );
}
