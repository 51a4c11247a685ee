import { randomInt } from 'node:crypto';
import { generateOrderNumber, placeOrderSchema } from '@mapire/domain/orders';
import { runPaymentRequest } from '../payments/runPaymentRequest.js';
import { openWallet } from '../wallet/wallet.js';
import { buildDestination } from './buildDestination.js';
import { changeCodeUses } from './discountCodeUses.js';
import { describeOrder } from './orderDocuments.js';
import { markOrderPaid, sendStatusPush } from './orderStatus.js';
import { priceOrder } from './priceOrder.js';
import { readCart } from './readCart.js';
import { startCardPayment } from './startCardPayment.js';
import { reserveStock } from './stock.js';

async function findUnusedNumberRef(transaction, context) {
  const numberRef = context.db.doc(`orderNumbers/${generateOrderNumber(randomInt)}`);
  const { exists } = await transaction.get(numberRef);
  return exists ? findUnusedNumberRef(transaction, context) : numberRef;
}

function buildOrderFields(context, cart, number) {
  const { caller, now } = context;
  const { fullName, phone, email } = caller.profile;
  return {
    ...buildDestination(context, cart),
    ...priceOrder(context, cart),
    number,
    userId: caller.uid,
    buyer: { fullName, contact: phone ?? email },
    status: 'pending_payment',
    isOpen: true,
    statusTimes: {},
    payments: [],
    pendingPaymentId: null,
    declineReason: null,
    cashbackCreditedUsdCents: 0,
    pointsCredited: 0,
    refund: null,
    createdAt: now,
    updatedAt: now,
  };
}

function reserveWalletShare(wallet, order) {
  if (order.walletUsedUsdCents === 0 && order.pointsRedeemed === 0) return;
  wallet.addEntry({
    ...describeOrder(order),
    id: `${order.id}_spend`,
    type: 'spend',
    refId: order.id,
    title: order.walletUsedUsdCents > 0 ? 'Compra' : 'Canje de puntos',
    amountUsdCents: -order.walletUsedUsdCents,
    pointsDelta: -order.pointsRedeemed,
  });
}

async function reserveOrder(transaction, context) {
  const [cart, wallet, numberRef] = await Promise.all([
    readCart(transaction, context),
    openWallet(transaction, context, context.caller.uid),
    findUnusedNumberRef(transaction, context),
  ]);
  const orderRef = context.db.collection('orders').doc();
  const fields = buildOrderFields(context, cart, numberRef.id);
  const order = { ...fields, id: orderRef.id };

  transaction.create(orderRef, fields);
  transaction.create(numberRef, { orderId: order.id });
  reserveStock(transaction, context, order);
  changeCodeUses(transaction, context, order, 1);
  reserveWalletShare(wallet, order);

  if (order.cardVesCents > 0) return startCardPayment(transaction, context, order, cart.usdToVes);
  markOrderPaid(transaction, context, order);
  return { orderId: order.id };
}

/**
 * Creates an order and reserves its stock, code, points and wallet share in one transaction, then
 * charges the card for the rest. Returns `{ orderId, payment }`; `payment` is null without a card.
 */
export const placeOrder = {
  access: 'citizen',
  schema: placeOrderSchema,
  async handler(context) {
    const result = await runPaymentRequest(context, (transaction) =>
      reserveOrder(transaction, context),
    );
    if (!result.payment) await sendStatusPush(context, result.orderId, 'paid');
    return result;
  },
};
