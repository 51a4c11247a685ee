import { notifyLateDecline } from '../payments/paymentNotifications.js';
import { requireProvider } from '../providers/requireProvider.js';

async function deliverTopup(context, { id, details, amountVesCents }) {
  const provider = requireProvider(context, 'topupProvider');
  const { providerId: operatorId, accountNumber: phoneNumber } = details;
  return (
    (await provider.getTopup(id)) ??
    provider.sendTopup({ idempotencyKey: id, operatorId, phoneNumber, amountVesCents })
  );
}

export const TOPUP_PAYMENT_KINDS = {
  topup: { walletEntryType: 'topup', fulfil: deliverTopup, onDeclined: notifyLateDecline },
};
