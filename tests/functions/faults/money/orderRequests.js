import { convertUsdToVes } from '@mapire/domain/money';
import { getPaymentDeadline, repriceOrder } from '@mapire/domain/orders';
import fc from 'fast-check';
import { addOrderPayment, creditRewards, markOrderPaid, reverseOrder } from './orderModel.js';
import {
  buildPaymentChoice,
  cardSourceArbitrary,
  getPaymentRefusals,
  sourceArbitrary,
} from './paymentModel.js';
import { describeCardShare, placeOrder } from './placeOrderRequest.js';

const PROGRESS_STEPS = ['paid', 'preparing', 'dispatched', 'delivered'];

const isUnpaid = ({ status }) => status === 'pending_payment';
const isCancellable = ({ status }) => ['pending_payment', 'paid'].includes(status);
const isInProgress = ({ status }) => PROGRESS_STEPS.slice(0, -1).includes(status);
const isRefundable = ({ status }) => PROGRESS_STEPS.slice(1).includes(status);
const hasDebt = ({ unpaidInstalments }) => unpaidInstalments.length > 0;

/** Defines a request on an existing order, which five times in six is one that `isEligible`. */
function defineOrderRequest({ weight, parameters, isEligible, buildRequest }) {
  return {
    weight,
    parameters: {
      ...parameters,
      orderIndex: fc.nat(999),
      isAnyOrder: fc.nat(5).map((value) => value === 0),
    },
    buildRequest(model, { orderIndex, isAnyOrder, ...values }) {
      const orders = isAnyOrder ? model.orders : model.orders.filter(isEligible);
      if (orders.length === 0) return null;
      return buildRequest(model, orders[orderIndex % orders.length], values);
    },
  };
}

const payOrder = defineOrderRequest({
  weight: 4,
  parameters: { source: cardSourceArbitrary },
  isEligible: isUnpaid,
  buildRequest(model, order, { source }) {
    const payment = describeCardShare({ ...order, ...repriceOrder(order, model.usdToVes) }, source);
    return {
      user: order.customer,
      input: { orderId: order.id, paymentChoice: buildPaymentChoice(payment) },
      refusals: {
        ...getPaymentRefusals(model, payment),
        order_not_payable: !isUnpaid(order),
        order_expired: model.now >= getPaymentDeadline(order),
      },
      updateModel: () => addOrderPayment(model, order, payment, () => markOrderPaid(model, order)),
    };
  },
});

const payInstalment = defineOrderRequest({
  weight: 7,
  parameters: { source: sourceArbitrary },
  isEligible: hasDebt,
  buildRequest(model, order, { source }) {
    const { id: orderId, customer } = order;
    const { index, amountUsdCents } = order.unpaidInstalments[0] ?? { index: 1, amountUsdCents: 1 };
    const amountVesCents = convertUsdToVes(amountUsdCents, model.usdToVes);
    const payment = { customer, lockKey: orderId, source, amountUsdCents, amountVesCents };
    return {
      user: customer,
      input: { orderId, instalmentIndex: index, paymentChoice: buildPaymentChoice(payment) },
      refusals: { ...getPaymentRefusals(model, payment), instalment_not_payable: !hasDebt(order) },
      updateModel: () =>
        addOrderPayment(model, order, payment, () => {
          order.unpaidInstalments.shift();
          creditRewards(order);
        }),
    };
  },
});

const cancelOrder = defineOrderRequest({
  weight: 4,
  isEligible: isCancellable,
  buildRequest: (model, order) => ({
    user: order.customer,
    input: { orderId: order.id },
    refusals: { order_not_cancellable: !isCancellable(order) && order.status !== 'cancelled' },
    updateModel() {
      if (isCancellable(order)) reverseOrder(model, order, 'cancelled');
    },
  }),
});

const updateOrderStatus = defineOrderRequest({
  weight: 7,
  parameters: { status: fc.constantFrom('preparing', 'dispatched', 'delivered', 'delivered') },
  isEligible: isInProgress,
  buildRequest(model, order, { status }) {
    const expectedStatus = PROGRESS_STEPS.includes(order.status) ? order.status : 'paid';
    return {
      user: model.staff,
      input: { orderId: order.id, expectedStatus, status },
      refusals: {
        order_changed: order.status !== expectedStatus,
        order_transition_invalid:
          PROGRESS_STEPS.indexOf(status) <= PROGRESS_STEPS.indexOf(expectedStatus),
      },
      updateModel() {
        order.status = status;
        creditRewards(order);
      },
    };
  },
});

const refundOrder = defineOrderRequest({
  weight: 3,
  isEligible: isRefundable,
  buildRequest: (model, order) => ({
    user: model.staff,
    input: { orderId: order.id, note: 'Llegó dañado.' },
    refusals: { order_not_refundable: !isRefundable(order) },
    updateModel: () => reverseOrder(model, order, 'refunded'),
  }),
});

export const ORDER_REQUESTS = {
  placeOrder,
  payOrder,
  payInstalment,
  cancelOrder,
  updateOrderStatus,
  refundOrder,
};
