import { formatInteger } from '@mapire/domain/formats';
import { formatSigned, formatUsd, formatVes } from '@mapire/domain/money';

/** Returns the text of each amount of a wallet transaction, the main one first. */
export function listAmountLines(t, transaction) {
  const { amountUsdCents, cardVesCents, pointsDelta, equivalentVesCents } = transaction;
  const lines = [];
  if (amountUsdCents !== 0) lines.push(formatSigned(amountUsdCents, formatUsd));
  if (equivalentVesCents) lines.push(formatVes(equivalentVesCents));
  if (cardVesCents !== 0) {
    lines.push(
      formatSigned(cardVesCents, formatVes),
      t(cardVesCents > 0 ? 'wallet.toCard' : 'wallet.byCard'),
    );
  }
  if (pointsDelta !== 0) {
    const amount = formatSigned(pointsDelta, formatInteger);
    lines.push(t('wallet.points', { count: Math.abs(pointsDelta), amount }));
  }
  return lines.length > 0 ? lines : [formatUsd(0)];
}
