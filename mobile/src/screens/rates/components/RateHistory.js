import { formatLongDate } from '@mapire/domain/formats';
import { formatRate } from '@mapire/domain/money';
import { getCaracasDayStart } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { SummaryRow } from '../../../components/SummaryRow';
import { useNow } from '../../../hooks/useNow';

/** `currentDate` is the value date of the rate in force. */
export function RateHistory({ rates, currentDate }) {
  const { t } = useTranslation();
  const now = useNow();
  if (rates.length < 2) return null;

  return (
    <Section title={t('rates.history.title')}>
      <Card>
        {rates.map(({ date, usdToVes }) => (
          <SummaryRow
            key={date}
            label={formatLongDate(getCaracasDayStart(date), now)}
            caption={date > currentDate && t('rates.history.upcoming')}
            value={formatRate(usdToVes)}
            valueColor={date === currentDate ? 'primary' : 'text'}
          />
        ))}
      </Card>
    </Section>
  );
}
