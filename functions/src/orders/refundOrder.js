import { DELETED_USER_ID } from '@mapire/domain/accounts';
import { RefusalError } from '@mapire/domain/errors';
import { canRefundOrder, refundOrderSchema } from '@mapire/domain/orders';
import { writeAuditRecord } from '../core/auditLog.js';
import { runIdempotentTransaction } from '../core/runIdempotentTransaction.js';
import { getOrderForStaff } from './orderDocuments.js';
import { completeReversal, reverseOrder } from './reverseOrder.js';

function requireRefundableOrder(order) {
  if (!canRefundOrder(order)) {
    throw new RefusalError('order_not_refundable', `order ${order.id} is ${order.status}`);
  }
  if (order.userId === DELETED_USER_ID) {
    throw new RefusalError('order_account_deleted', `order ${order.id} has no wallet to refund`);
  }
}

/** A staff refund of a whole order. The buyer sees `note` on the order. */
export const refundOrder = {
  access: 'catalogue_admin',
  schema: refundOrderSchema,
  async handler(context) {
    const { orderId, note } = context.input;

    await runIdempotentTransaction(context, async (transaction) => {
      const order = await getOrderForStaff(transaction, context);
      requireRefundableOrder(order);
      await reverseOrder(transaction, context, order, { status: 'refunded', refundNote: note });
      writeAuditRecord(transaction, context, `orders/${orderId}`, {
        number: order.number,
        fromStatus: order.status,
      });
    });

    await completeReversal(context, orderId);
  },
};
