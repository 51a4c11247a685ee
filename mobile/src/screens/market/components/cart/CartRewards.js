import { formatInteger } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';

function getRewardKind({ pointsEarned, cashbackUsdCents }) {
  if (pointsEarned > 0) return cashbackUsdCents > 0 ? 'both' : 'points';
  return cashbackUsdCents > 0 ? 'cashback' : null;
}

export function CartRewards({ summary }) {
  const { t } = useTranslation();
  const rewardKind = getRewardKind(summary);
  if (!rewardKind) return null;

  const count = summary.pointsEarned;
  const message = t(`cart.rewards.${rewardKind}`, {
    points: t('cart.rewards.pointCount', { count, points: formatInteger(count) }),
    cashback: formatUsd(summary.cashbackUsdCents),
  });
  return <Banner tone="warning" icon="star" message={message} />;
}
