import { formatUsd, formatVes } from '@mapire/domain/money';
import { buildOrderItems, formatConversion } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { OrderBreakdown } from '../../../components/orders/OrderBreakdown';
import { RewardsBanner } from '../../../components/orders/RewardsBanner';

function listPaymentRows(t, { totals, financing }, usdToVes) {
  const { totalUsdCents, dueNowUsdCents, walletUsedUsdCents, cardUsdCents, cardVesCents } = totals;
  return [
    walletUsedUsdCents > 0 && {
      label: t('checkout.summary.wallet'),
      value: formatUsd(walletUsedUsdCents),
    },
    cardVesCents > 0 && {
      label: t('checkout.summary.card'),
      caption: formatConversion(cardUsdCents, usdToVes),
      value: formatVes(cardVesCents),
    },
    financing && {
      label: t('checkout.summary.financed', { count: financing.instalmentCount }),
      value: formatUsd(totalUsdCents - dueNowUsdCents),
    },
  ].filter(Boolean);
}

export function QuoteSummary({ checkout: { cart, destination, discount, quote } }) {
  const { t } = useTranslation();
  const order = {
    ...quote.totals,
    items: buildOrderItems(cart, quote.totals.lineTotalsUsdCents),
    fulfilment: destination.fulfilment,
    discountCode: discount.appliedCode?.code,
    financed: Boolean(quote.financing),
  };
  return (
    <>
      <OrderBreakdown order={order} paymentRows={listPaymentRows(t, quote, cart.usdToVes)} />
      <RewardsBanner order={order} />
    </>
  );
}
