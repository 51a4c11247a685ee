import { formatNumericDate, formatTime } from '@mapire/domain/formats';
import { formatRate, formatUsd } from '@mapire/domain/money';
import { formatAccountNumber, formatCardName } from '@mapire/domain/payments';

/** Returns the `{ label, value }` rows that the receipt shows and shares. */
export function listReceiptRows(t, payment) {
  const { kind, details, card, createdAt } = payment;
  const valuesByLabelKey = {
    account: formatAccountNumber(kind, details.accountNumber),
    holder: details.holderName,
    date: `${formatNumericDate(createdAt)}, ${formatTime(createdAt)}`,
    reference: payment.fulfilmentRef,
    method: card
      ? formatCardName(card)
      : t('wallet.receipt.walletAmount', { amount: formatUsd(payment.amountUsdCents) }),
    rate: formatRate(payment.rateUsed),
  };
  return Object.entries(valuesByLabelKey)
    .filter(([, value]) => value)
    .map(([labelKey, value]) => ({
      label: t(`wallet.receipt.rows.${labelKey}`, { context: kind }),
      value,
    }));
}
