import { formatInteger } from '../formats/index.js';
import { formatRate, formatUsd, formatUsdReference, formatVes } from '../money/index.js';

// Checkout, the order, its receipt and the back office show the same rows. A row is
// `{ label, value, caption?, valueColor? }`, and its label is unique within its list.

/** Returns the rows that lead from the subtotal to the total, or none when nothing lies between. */
export function listBreakdownRows(order) {
  const { subtotalUsdCents, discountCode, discountUsdCents, pointsRedeemed, fulfilment } = order;
  const buildSavingRow = (label, value) => ({ label, value, valueColor: 'success' });
  const savingRows = [
    discountCode && buildSavingRow(`Código ${discountCode}`, formatUsd(-discountUsdCents)),
    pointsRedeemed > 0 &&
      buildSavingRow(`Puntos (${formatInteger(pointsRedeemed)})`, formatUsd(-pointsRedeemed)),
    fulfilment === 'delivery' && buildSavingRow('Delivery', 'Gratis'),
  ].filter(Boolean);
  if (savingRows.length === 0) return [];
  return [{ label: 'Subtotal', value: formatUsd(subtotalUsdCents) }, ...savingRows];
}

/** "Ref. $90,00 a la tasa de Bs. 950,7704" */
export function formatConversion(usdCents, usdToVes) {
  return `${formatUsdReference(usdCents)} a la tasa de ${formatRate(usdToVes)}`;
}

function formatPaymentLabel({ financed }, instalmentIndex, methodName) {
  if (instalmentIndex) return `Cuota ${instalmentIndex} con ${methodName}`;
  return financed ? `Inicial con ${methodName}` : `Con ${methodName}`;
}

/** Returns a row for each amount that the buyer has paid. */
export function listPaymentRows(order) {
  const walletShare = { method: 'wallet', amountUsdCents: order.walletUsedUsdCents };
  return [walletShare, ...order.payments]
    .filter(({ amountUsdCents }) => amountUsdCents > 0)
    .map(({ method, instalmentIndex, cardName, amountUsdCents, amountVesCents, rateUsed }) => {
      const label = formatPaymentLabel(order, instalmentIndex, cardName ?? 'billetera');
      if (method === 'wallet') return { label, value: formatUsd(amountUsdCents) };
      const caption = formatConversion(amountUsdCents, rateUsed);
      return { label, value: formatVes(amountVesCents), caption };
    });
}

/** Returns the rows of a result of `calculateRefund`, with one row per card. */
export function listRefundRows(refund) {
  const { walletUsdCents, points, reversedCashbackUsdCents, reversedPoints } = refund;
  const vesCentsByCardName = new Map();
  for (const { cardName, vesCents } of refund.cardRefunds) {
    vesCentsByCardName.set(cardName, (vesCentsByCardName.get(cardName) ?? 0) + vesCents);
  }
  return [
    ...[...vesCentsByCardName].map(([cardName, vesCents]) => ({
      label: `A la ${cardName}`,
      value: formatVes(vesCents),
    })),
    walletUsdCents > 0 && { label: 'A la billetera', value: formatUsd(walletUsdCents) },
    points > 0 && { label: 'Puntos', value: `+${formatInteger(points)}` },
    reversedCashbackUsdCents > 0 && {
      label: 'Cashback anulado',
      value: formatUsd(-reversedCashbackUsdCents),
    },
    reversedPoints > 0 && { label: 'Puntos anulados', value: `−${formatInteger(reversedPoints)}` },
    refund.withheldUsdCents > 0 && {
      label: 'Ya descontado',
      caption: 'Cashback o puntos gastados',
      value: formatUsd(refund.withheldUsdCents),
    },
  ].filter(Boolean);
}
