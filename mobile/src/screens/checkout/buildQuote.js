import { formatInteger } from '@mapire/domain/formats';
import { formatUsd, typedAmountSchema } from '@mapire/domain/money';
import {
  buildInstalmentSchedule,
  calculateCartAmounts,
  calculateMinDownPayment,
  calculateOrderTotals,
  getDownPaymentRefusalReason,
  getFinancingRefusalReason,
} from '@mapire/domain/orders';
import { typedIntegerSchema } from '@mapire/domain/schemas';

/**
 * Reads an optional amount, whose `choice` is `{ isOn, text }`. Until the user types, the text
 * follows `defaultText`. `value` is null while the amount is off or has an `errorReason`.
 */
function readAmount(choice, { schema, defaultText, getRangeErrorReason }) {
  if (!choice.isOn) return { isOn: false, value: null, errorReason: null };
  const text = choice.text ?? defaultText;
  const { data, error } = schema.safeParse(text);
  const errorReason = error ? error.issues[0].message : getRangeErrorReason(data);
  return { isOn: true, text, value: errorReason ? null : data, errorReason };
}

function readPoints({ wallet }, choice, maxPointsRedeemed) {
  const usablePoints = Math.min(wallet.points, maxPointsRedeemed);
  const amount = readAmount(
    { ...choice, isOn: choice.isOn && usablePoints > 0 },
    {
      schema: typedIntegerSchema,
      defaultText: formatInteger(usablePoints),
      getRangeErrorReason(points) {
        if (points > wallet.points) return 'points_insufficient';
        return points > maxPointsRedeemed ? 'points_over_limit' : null;
      },
    },
  );
  return { ...amount, isOffered: usablePoints > 0 };
}

function readWalletShare({ wallet }, choice, dueNowUsdCents) {
  const usableUsdCents = Math.min(wallet.balanceUsdCents, dueNowUsdCents);
  const amount = readAmount(
    { ...choice, isOn: choice.isOn && usableUsdCents > 0 },
    {
      schema: typedAmountSchema,
      defaultText: formatUsd(usableUsdCents),
      getRangeErrorReason(usdCents) {
        if (usdCents > wallet.balanceUsdCents) return 'wallet_balance_insufficient';
        return usdCents > dueNowUsdCents ? 'wallet_share_too_high' : null;
      },
    },
  );
  return { ...amount, isOffered: usableUsdCents > 0 };
}

function readDownPayment(cart, { downPayment, instalmentCount }, totalUsdCents) {
  const refusalReason = getFinancingRefusalReason({ ...cart, items: cart.products, totalUsdCents });
  const minUsdCents = calculateMinDownPayment(totalUsdCents);
  const amount = readAmount(
    { ...downPayment, isOn: downPayment.isOn && !refusalReason },
    {
      schema: typedAmountSchema,
      defaultText: formatUsd(minUsdCents),
      getRangeErrorReason: (downPaymentUsdCents) =>
        getDownPaymentRefusalReason({ totalUsdCents, downPaymentUsdCents, instalmentCount }),
    },
  );
  return { ...amount, refusalReason, minUsdCents };
}

/** Previews the order that `choices` make of `cart`, with the rules that the server applies. */
export function buildQuote(cart, choices, discountCode) {
  const { products: items, usdToVes, now } = cart;
  const { discountedUsdCents, maxPointsRedeemed } = calculateCartAmounts({ items, discountCode });
  const points = readPoints(cart, choices.points, maxPointsRedeemed);
  const totalUsdCents = discountedUsdCents - (points.value ?? 0);

  const downPayment = readDownPayment(cart, choices, totalUsdCents);
  const downPaymentUsdCents = downPayment.isOn
    ? (downPayment.value ?? downPayment.minUsdCents)
    : null;
  const walletShare = readWalletShare(
    cart,
    choices.walletShare,
    downPaymentUsdCents ?? totalUsdCents,
  );
  const financing =
    downPayment.value === null
      ? null
      : { downPaymentUsdCents, instalmentCount: choices.instalmentCount };

  return {
    points,
    downPayment,
    walletShare,
    financing,
    schedule: financing
      ? buildInstalmentSchedule({ ...financing, totalUsdCents, paidAt: now })
      : [],
    errorCount: [points, downPayment, walletShare].filter(({ errorReason }) => errorReason).length,
    totals: calculateOrderTotals({
      items,
      discountCode,
      pointsRedeemed: points.value ?? 0,
      walletUsedUsdCents: walletShare.value ?? 0,
      downPaymentUsdCents,
      usdToVes,
    }),
  };
}
