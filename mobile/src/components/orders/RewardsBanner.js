import { formatInteger } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import { calculateCashback, calculatePointsEarned } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

/** "300 puntos y $15,00 de cashback", or null when both are zero. */
function formatRewards(t, count, cashbackUsdCents) {
  const points = count > 0 && t('orders.rewards.points', { count, points: formatInteger(count) });
  const cashback =
    cashbackUsdCents > 0 && t('orders.rewards.cashback', { amount: formatUsd(cashbackUsdCents) });
  if (points && cashback) return t('orders.rewards.both', { points, cashback });
  return points || cashback || null;
}

/** Says what a previewed or placed order will earn, or what a delivered one has earned. */
export function RewardsBanner({ order }) {
  const { t } = useTranslation();
  const isDelivered = order.status === 'delivered';
  const fullCashbackUsdCents = calculateCashback(order.items, order.totalUsdCents);
  const creditedUsdCents = order.cashbackCreditedUsdCents ?? 0;
  const rewards = formatRewards(
    t,
    calculatePointsEarned(order.items),
    isDelivered ? creditedUsdCents : fullCashbackUsdCents,
  );
  if (!rewards) return null;

  const sentences = [
    t(isDelivered ? 'orders.rewards.credited' : 'orders.rewards.upcoming', { rewards }),
    order.financed && creditedUsdCents < fullCashbackUsdCents && t('orders.rewards.asPaid'),
  ];
  return <Banner tone="warning" icon="star" message={sentences.filter(Boolean).join(' ')} />;
}
