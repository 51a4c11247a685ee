import {
  calculateMinDownPayment,
  calculateOrderTotals,
  getInstalmentOverdueTime,
} from '@mapire/domain/orders';
import fc from 'fast-check';
import { addOrder, addOrderPayment, listCodeUses, markOrderPaid } from './orderModel.js';
import { buildPaymentChoice, cardSourceArbitrary } from './paymentModel.js';
import { customerIndexArbitrary, DISCOUNT_CODES, PRODUCTS } from './seedModel.js';

const DELIVERY = {
  fulfilment: 'delivery',
  deliveryAddress: { zone: 'VE-M_chacao_chacao', address: 'Edif. Los Samanes, piso 4' },
  stores: [],
};

// Below half of the cheapest cart, which is the limit on points.
const MAX_POINTS_REDEEMED = 330;

const lineArbitrary = fc.record({
  productId: fc.constantFrom(...Object.keys(PRODUCTS)),
  qty: fc.integer({ min: 1, max: 2 }),
});

/** The percentage of the balance or the points to spend. Above 100, the phone's copy is stale. */
const spentPctArbitrary = fc.constantFrom(0, 0, 0, 0, 30, 30, 100, 100, 100, 110);

function priceOrder({ usdToVes }, customer, parameters) {
  const { lines, discountCode, pointsPct, walletPct, instalmentCount } = parameters;
  const cart = {
    items: lines.map(({ productId, qty }) => ({ ...PRODUCTS[productId], id: productId, qty })),
    discountCode: DISCOUNT_CODES[discountCode],
    pointsRedeemed: Math.min(Math.ceil((customer.points * pointsPct) / 100), MAX_POINTS_REDEEMED),
    walletUsedUsdCents: Math.ceil((customer.balanceUsdCents * walletPct) / 100),
    usdToVes,
  };
  const downPaymentUsdCents = calculateMinDownPayment(calculateOrderTotals(cart).totalUsdCents);
  const financing = instalmentCount && { downPaymentUsdCents, instalmentCount };
  const totals = calculateOrderTotals({ ...cart, ...financing });
  const items = cart.items.map((item, index) => ({
    ...item,
    lineTotalUsdCents: totals.lineTotalsUsdCents[index],
  }));
  return { ...totals, ...financing, financing, items, customer, discountCode };
}

function getCodeRefusals(model, { customer, discountCode }) {
  if (!discountCode) return {};
  const { maxUses, perUserLimit } = DISCOUNT_CODES[discountCode];
  const uses = listCodeUses(model, discountCode);
  const ownUses = uses.filter((order) => order.customer === customer);
  return {
    discount_code_exhausted: uses.length >= maxUses,
    discount_code_user_limit: ownUses.length >= perUserLimit,
  };
}

function hasOverdueInstalment({ orders, now }, customer) {
  return orders
    .filter((order) => order.customer === customer)
    .flatMap(({ unpaidInstalments }) => unpaidInstalments)
    .some((instalment) => now >= getInstalmentOverdueTime(instalment));
}

/** Returns the payment of the card's share of an order. */
export function describeCardShare({ id, customer, cardUsdCents, cardVesCents }, source) {
  return {
    customer,
    lockKey: id,
    source,
    amountUsdCents: cardUsdCents,
    amountVesCents: cardVesCents,
  };
}

export const placeOrder = {
  weight: 12,
  parameters: {
    customerIndex: customerIndexArbitrary,
    lines: fc.uniqueArray(lineArbitrary, {
      minLength: 1,
      maxLength: 2,
      selector: ({ productId }) => productId,
    }),
    discountCode: fc.constantFrom(null, null, null, ...Object.keys(DISCOUNT_CODES)),
    pointsPct: spentPctArbitrary,
    walletPct: spentPctArbitrary,
    instalmentCount: fc.constantFrom(null, null, 2, 6),
    source: cardSourceArbitrary,
  },
  buildRequest(model, parameters) {
    const { customerIndex, lines, discountCode, source } = parameters;
    const customer = model.customers[customerIndex];
    const fields = priceOrder(model, customer, parameters);
    const { pointsRedeemed, walletUsedUsdCents, financing, items } = fields;
    const needsCard = fields.cardVesCents > 0;
    return {
      user: customer,
      input: {
        ...DELIVERY,
        items: lines,
        discountCode,
        pointsRedeemed,
        walletUsedUsdCents,
        financing,
        confirmedTotalUsdCents: fields.totalUsdCents,
        paymentChoice: needsCard ? buildPaymentChoice(describeCardShare(fields, source)) : null,
      },
      refusals: {
        ...getCodeRefusals(model, fields),
        order_stock_insufficient: items.some(({ id, qty }) => qty > model.stockByProductId[id]),
        financing_overdue: financing && hasOverdueInstalment(model, customer),
        wallet_balance_insufficient: walletUsedUsdCents > customer.balanceUsdCents,
        points_insufficient: pointsRedeemed > customer.points,
      },
      updateModel({ orderId }) {
        const order = addOrder(model, { ...fields, id: orderId });
        const markPaid = () => markOrderPaid(model, order);
        if (!needsCard) return markPaid();
        return addOrderPayment(model, order, describeCardShare(order, source), markPaid);
      },
    };
  },
};
