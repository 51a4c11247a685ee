import { Alert, SimpleGrid } from '@mantine/core';
import { formatRate } from '@mapire/domain/money';
import { formatRateChange, rateFormSchema } from '@mapire/domain/rates';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoInformationCircleOutline } from 'react-icons/io5';
import { defineRateQuery } from '../../../api/payments.js';
import { StatCard } from '../../../components/StatCard.jsx';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';

/** Compares the typed rate with `rateInForce`, if any, and names the rate that it would replace. */
export function RateComparison({ control, rateInForce }) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const { data: typedRate } = rateFormSchema.safeParse(values);
  const { data: replacedRate } = useLiveQuery(defineRateQuery(values.date));

  return (
    <>
      {rateInForce && (
        <SimpleGrid cols={2} spacing="sm">
          <StatCard label={t('rates.current')} value={formatRate(rateInForce.usdToVes)} />
          <StatCard
            label={t('rates.change')}
            value={typedRate ? formatRateChange(rateInForce.usdToVes, typedRate.usdToVes) : null}
          />
        </SimpleGrid>
      )}
      {replacedRate && (
        <Alert color="neutral" icon={<IoInformationCircleOutline size={20} />} p="sm">
          {t('rates.replaces', { rate: formatRate(replacedRate.usdToVes) })}
        </Alert>
      )}
    </>
  );
}
