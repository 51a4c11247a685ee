import { formatLongDate } from '@mapire/domain/formats';
import { getCaracasDayStart } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { IconText } from '../../../components/IconText';
import { useNow } from '../../../hooks/useNow';

/** Says that prices have no rate, or an old one. `rateQuery` is the result of `useRate`. */
export function RateNotice({ rateQuery }) {
  const { t } = useTranslation();
  const now = useNow();

  if (rateQuery.data === null) {
    return (
      <Banner
        tone="warning"
        icon="time-outline"
        title={t('market.rate.missingTitle')}
        message={t('market.rate.missingMessage')}
      />
    );
  }
  if (!rateQuery.isStale) return null;

  const date = formatLongDate(getCaracasDayStart(rateQuery.data.date), now);
  return <IconText icon="time-outline">{t('market.rate.staleMessage', { date })}</IconText>;
}
