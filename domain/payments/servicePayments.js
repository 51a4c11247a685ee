import { z } from 'zod';
import { formatPhoneNumber } from '../accounts/index.js';
import { singleLineTextSchema } from '../schemas/index.js';

// A service payment is a top-up or a bill. Its recipient is `{ kind, providerId, accountNumber }`:
// an operator and a phone number, or a biller and a contract number.

export const SERVICE_PAYMENT_KINDS = ['topup', 'bill'];

export const nicknameFormSchema = z.object({
  nickname: singleLineTextSchema.min(1, 'nickname_required').max(24, 'nickname_too_long'),
});

/** A saved recipient's ID is derived, so saving it twice leaves one document. */
export function getRecipientId({ userId, providerId, accountNumber }) {
  return `${userId}_${providerId}_${accountNumber}`;
}

export function formatAccountNumber(kind, accountNumber) {
  return kind === 'topup' ? formatPhoneNumber(accountNumber) : accountNumber;
}

/** Returns "confirming", "completed", "declined" or "refunded". */
export function getServicePaymentStage({ status, pendingStep }) {
  if (pendingStep) return 'confirming';
  return status === 'approved' ? 'completed' : status;
}
