import { UNPAID_INSTALMENT_STATUSES } from '@mapire/domain/orders';

/** Returns each reason why `account` cannot be deleted yet. */
export async function listDeletionBlockers(transaction, { db }, account) {
  const filterByUser = (source) => source.where('userId', '==', account.id).limit(1);
  const [orders, instalments, payments] = await Promise.all(
    [
      db.collection('orders').where('isOpen', '==', true),
      db
        .collectionGroup('instalments')
        .where('status', 'in', UNPAID_INSTALMENT_STATUSES)
        .orderBy('dueDate'),
      db.collection('payments').where('pendingStep', '!=', null),
    ].map((source) => transaction.get(filterByUser(source))),
  );

  return [
    !orders.empty && 'open_order',
    !instalments.empty && 'unpaid_instalment',
    !payments.empty && 'open_payment',
    // An admin removes the roles first, which keeps the last admin and leaves an audit record.
    account.roles.length > 0 && 'staff_role',
  ].filter(Boolean);
}
