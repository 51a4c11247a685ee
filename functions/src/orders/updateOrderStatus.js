import { RefusalError } from '@mapire/domain/errors';
import { listLaterOrderStatuses, updateOrderStatusSchema } from '@mapire/domain/orders';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { openWallet } from '../wallet/wallet.js';
import { creditRewards } from './creditRewards.js';
import { getOrderForStaff } from './orderDocuments.js';
import { recordStatusChange, sendStatusPush } from './orderStatus.js';

function requireValidTransition(order, { expectedStatus, status }) {
  if (order.status !== expectedStatus) {
    throw new RefusalError(
      'order_changed',
      `expectedStatus is ${expectedStatus} but the order is ${order.status}`,
    );
  }
  if (!listLaterOrderStatuses(order.status).includes(status)) {
    throw new RefusalError(
      'order_transition_invalid',
      `status ${status} cannot follow ${order.status}`,
    );
  }
}

/** Moves a paid order to a later status. Delivery credits its cashback and points. */
export const updateOrderStatus = {
  access: 'catalogue_admin',
  schema: updateOrderStatusSchema,
  async handler(context) {
    const { orderId, status } = context.input;

    await runIdempotentTransaction(context, async (transaction) => {
      const order = await getOrderForStaff(transaction, context);
      requireValidTransition(order, context.input);
      const creditedRewards =
        status === 'delivered'
          ? creditRewards(await openWallet(transaction, context, order.userId), order)
          : null;
      recordStatusChange(transaction, context, order, { ...creditedRewards, status });
      writeAuditRecord(transaction, context, `orders/${orderId}`, {
        number: order.number,
        fromStatus: order.status,
        toStatus: status,
      });
    });

    await sendStatusPush(context, orderId, status);
  },
};
