import { randomUUID } from 'node:crypto';
import { ORDER_PROGRESS_STEPS } from '@mapire/domain/orders';
import { DAY_MS, getCaracasDate, getCaracasDayStart, HOUR_MS } from '@mapire/domain/time';
import { ORDER_DATA_BY_LOGIN } from './orderData.js';
import { changeOrderStatus, payInstalment, placeOrder } from './placeOrder.js';

const MAX_STEP_DURATION_MS = 2 * HOUR_MS;

/** An order of an earlier day is placed at 09:00, so that its steps fall in business hours. */
function getPlacementTime(ageMs) {
  const time = Date.now() - ageMs;
  return ageMs < DAY_MS ? time : getCaracasDayStart(getCaracasDate(time)) + 9 * HOUR_MS;
}

/** Places one entry of ORDER_DATA_BY_LOGIN and takes it through its history. */
async function seedOrder(server, { buyer, staff }, entry) {
  const {
    qtyByProductId,
    ageMs = 0,
    status,
    refundNote,
    paidInstalmentCount = 0,
    ...choices
  } = entry;
  const placedAt = getPlacementTime(ageMs);
  const getStepTime = (step) => placedAt + step * Math.min(ageMs / 5, MAX_STEP_DURATION_MS);
  const items = Object.entries(qtyByProductId).map(([productId, qty]) => ({ productId, qty }));
  const { id: orderId } = await placeOrder(server, buyer, { ...choices, items, now: placedAt });

  for (let step = 1; step <= ORDER_PROGRESS_STEPS.indexOf(status); step += 1) {
    const change = { status: ORDER_PROGRESS_STEPS[step], now: getStepTime(step) };
    await changeOrderStatus(server, staff, orderId, change);
  }
  for (let index = 1; index <= paidInstalmentCount; index += 1) {
    await payInstalment(server, buyer, orderId, { index, now: placedAt + index * 28 * DAY_MS });
  }
  if (status === 'cancelled') {
    await server.call('cancelOrder', buyer, { orderId }, { now: getStepTime(1) });
  }
  if (refundNote) {
    const input = { requestId: randomUUID(), orderId, note: refundNote };
    await server.call('refundOrder', staff, input, { now: getStepTime(4) });
  }
}

export async function seedOrders(server, users) {
  // No two buyers share a product or a code, so their orders do not wait for each other's locks.
  await Promise.all(
    Object.entries(ORDER_DATA_BY_LOGIN).map(async ([login, entries]) => {
      const actors = { buyer: users[login], staff: users.catalogueAdmin };
      for (const entry of entries) await seedOrder(server, actors, entry);
    }),
  );
  await server.runJob('markOverdueInstalments');
  await server.runJob('sendInstalmentReminders');
}
