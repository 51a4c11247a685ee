import { Alert, SimpleGrid } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { formatDateTime } from '@mapire/domain/formats';
import { formatRate } from '@mapire/domain/money';
import { formatRateChange, isRateStale } from '@mapire/domain/rates';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { StatCard } from '../../../components/StatCard.jsx';
import { useIsProviderAvailable } from '../../../hooks/useIsProviderAvailable.js';
import { formatValueDate } from '../formatValueDate.js';

function RateAlert(props) {
  return <Alert icon={<IoAlertCircleOutline size={20} />} {...props} />;
}

/** `rate` and `previousRate` are undefined where none exists. */
export function RateInForce({ rate, previousRate, now }) {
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
        <StatCard
          label={t('rates.inForce')}
          value={formatRate(rate.usdToVes)}
          caption={upperFirst(date)}
        />
        {previousRate && (
          <StatCard
            label={t('rates.change')}
            value={formatRateChange(previousRate.usdToVes, rate.usdToVes)}
            caption={t('rates.changeSince', { date: formatValueDate(previousRate.date, now) })}
          />
        )}
        <StatCard
          label={t('rates.updatedAt')}
          value={formatDateTime(rate.fetchedAt, now)}
          caption={t(`rates.sources.${rate.source}`)}
        />
      </SimpleGrid>
    </>
  );
}
