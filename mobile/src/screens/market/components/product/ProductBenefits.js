import { calculateUsdPrice, previewFinancing } from '@mapire/domain/catalogue';
import { formatInteger } from '@mapire/domain/formats';
import { calculatePercentage, formatUsd } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { useNow } from '../../../../hooks/useNow';

/** The financing, cashback and points of one unit. */
export function ProductBenefits({ product }) {
  const { t } = useTranslation();
  const plan = previewFinancing(product, useNow());
  const { cashbackPct, pointsEarned } = product;
  const cashbackUsdCents = calculatePercentage(calculateUsdPrice(product), cashbackPct);
  if (!plan && cashbackPct === 0 && pointsEarned === 0) return null;

  return (
    <RowGroup>
      {plan && (
        <ListRow
          icon="calendar"
          title={t('market.product.downPayment', { amount: formatUsd(plan.downPaymentUsdCents) })}
          subtitle={t('market.product.instalments', {
            instalmentCount: plan.instalmentCount,
            amount: formatUsd(plan.instalmentUsdCents),
          })}
        />
      )}
      {cashbackPct > 0 && (
        <ListRow
          icon="wallet"
          tone="success"
          title={t('market.product.cashback', { cashbackPct })}
          subtitle={t('market.product.cashbackDetail', { amount: formatUsd(cashbackUsdCents) })}
        />
      )}
      {pointsEarned > 0 && (
        <ListRow
          icon="star"
          tone="warning"
          title={t('market.product.points', {
            count: pointsEarned,
            points: formatInteger(pointsEarned),
          })}
          subtitle={t('market.product.pointsDetail', {
            count: pointsEarned,
            amount: formatUsd(pointsEarned),
          })}
        />
      )}
    </RowGroup>
  );
}
