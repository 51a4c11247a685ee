import { notifyLateDecline } from '../payments/paymentNotifications.js';
import { requireProvider } from '../providers/requireProvider.js';

async function payBiller(context, { id, details, amountVesCents }) {
  const provider = requireProvider(context, 'billProvider');
  const { providerId: billerId, accountNumber: contractNumber } = details;
  return (
    (await provider.getBillPayment(id)) ??
    provider.payBill({ idempotencyKey: id, billerId, contractNumber, amountVesCents })
  );
}

export const BILL_PAYMENT_KINDS = {
  bill: { walletEntryType: 'bill', fulfil: payBiller, onDeclined: notifyLateDecline },
};
