import { formatLongDate, formatWeekdayDate } from '@mapire/domain/formats';
import { formatRate } from '@mapire/domain/money';
import { getCaracasDayStart } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useNow } from '../../hooks/useNow';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';

function describeRate(t, { rate, isStale, isNarrowWindow, now }) {
  if (!rate) {
    return {
      icon: 'alert-circle-outline',
      tone: 'warning',
      title: t('rates.noRate.title'),
      subtitle: t('rates.noRate.summary'),
    };
  }
  const title = t('rates.perDollar', { rate: formatRate(rate.usdToVes) });
  const dayStart = getCaracasDayStart(rate.date);
  if (isStale) {
    const subtitle = t('rates.staleDate', { date: formatLongDate(dayStart, now) });
    return { icon: 'time-outline', tone: 'warning', title, subtitle };
  }
  const formatDate = isNarrowWindow ? formatLongDate : formatWeekdayDate;
  const subtitle = t('rates.currentDate', { date: formatDate(dayStart, now) });
  return { icon: 'trending-up', tone: 'success', title, subtitle };
}

/** The rate in force with its date. `rate` is null when there is none. */
export function RateSummary({ rate, isStale, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <RowGroup>
      <ListRow {...describeRate(t, { rate, isStale, isNarrowWindow, now })} onPress={onPress} />
    </RowGroup>
  );
}
