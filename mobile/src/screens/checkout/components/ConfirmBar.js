import { formatUsd, formatUsdReference, formatVes } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/Field';
import { PaymentRequestStatus } from '../../../components/payment/PaymentRequestStatus';
import { SummaryRow } from '../../../components/SummaryRow';
import { useIsOffline } from '../../../context/NetworkContext';
import { useCanPayByCard } from '../../../hooks/useCanPayByCard';

function describeAmountDue(t, { totals, financing }) {
  const { dueNowUsdCents, walletUsedUsdCents, cardUsdCents, cardVesCents } = totals;
  if (!cardVesCents) {
    const isWalletOnly = walletUsedUsdCents > 0 && cardUsdCents === 0;
    return {
      value: formatUsd(dueNowUsdCents),
      caption: isWalletOnly && t('checkout.due.walletOnly'),
    };
  }

  const value = formatVes(cardVesCents);
  const reference = formatUsdReference(cardUsdCents);
  if (walletUsedUsdCents > 0) {
    return {
      value,
      caption: t('checkout.due.plusWallet', { amount: formatUsd(walletUsedUsdCents) }),
    };
  }
  const total = formatUsd(totals.totalUsdCents);
  return {
    value,
    caption: financing ? t('checkout.due.ofTotal', { reference, total }) : reference,
  };
}

export function ConfirmBar({ checkout }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const canPayByCard = useCanPayByCard();
  const { cart, destination, quote, discount, request, paymentSheet } = checkout;
  const canPay = cart.usdToVes && !isOffline && (canPayByCard || quote.totals.cardUsdCents === 0);
  const isValid = quote.errorCount === 0 && !destination.errorReason && !cart.unavailableProduct;
  // A field with an error can be scrolled out of view, so the count is repeated beside the button.
  const errorCount =
    quote.errorCount + [destination.errorReason, discount.errorMessage].filter(Boolean).length;

  return (
    <>
      {!paymentSheet.isOpen && <PaymentRequestStatus request={request} />}
      {errorCount > 0 && <FieldError message={t('common.invalidFields', { count: errorCount })} />}
      <SummaryRow isTotal label={t('checkout.due.label')} {...describeAmountDue(t, quote)} />
      <Button
        icon="lock-closed"
        label={t('checkout.confirm')}
        isBusy={(request.isSending && !request.isUnconfirmed) || discount.isValidating}
        isDisabled={!canPay || !isValid || request.isUnconfirmed || request.isAccepted}
        onPress={checkout.confirmOrder}
      />
    </>
  );
}
