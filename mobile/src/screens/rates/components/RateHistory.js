import { formatLongDate } from '@mapire/domain/formats';
import { formatRate } from '@mapire/domain/money';
import { formatRateChange } from '@mapire/domain/rates';
import { getCaracasDayStart } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { AmountLines } from '../../../components/wallet/AmountLines';
import { useNow } from '../../../hooks/useNow';

/** `rates` are newest first. `currentDate` is the value date of the rate in force. */
export function RateHistory({ rates, currentDate }) {
  const { t } = useTranslation();
  const now = useNow();
  if (rates.length < 2) return null;

  function renderRate({ date, usdToVes }, index) {
    const previousRate = rates[index + 1];
    const change = previousRate && formatRateChange(previousRate.usdToVes, usdToVes);
    const status = t(date === currentDate ? 'rates.history.current' : 'rates.history.upcoming');
    return (
      <ListRow
        key={date}
        title={formatLongDate(getCaracasDayStart(date), now)}
        subtitle={date >= currentDate && status}
        trailing={<AmountLines lines={[formatRate(usdToVes), change].filter(Boolean)} />}
      />
    );
  }

  return (
    <Section title={t('rates.history.title')}>
      <RowGroup>{rates.map(renderRate)}</RowGroup>
    </Section>
  );
}
