import { useTranslation } from 'react-i18next';
import { useCanPayByCard } from '../../hooks/useCanPayByCard';
import { useRate } from '../../hooks/useRate';
import { Banner } from '../Banner';

/** Says that there is no rate or no card gateway. Place it above any form that ends in a payment. */
export function PaymentUnavailableBanner() {
  const { t } = useTranslation();
  const hasNoRate = useRate().data === null;
  const canPayByCard = useCanPayByCard();
  if (!hasNoRate && canPayByCard) return null;

  const message = t(hasNoRate ? 'errors.rate_unavailable' : 'payments.cardsUnavailable');
  return <Banner tone="warning" icon="alert-circle-outline" message={message} />;
}
