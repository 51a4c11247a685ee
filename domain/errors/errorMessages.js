import { ACCOUNT_ERROR_MESSAGES } from './messages/accounts.js';
import { ADMIN_ERROR_MESSAGES } from './messages/admin.js';
import { BILL_ERROR_MESSAGES } from './messages/bills.js';
import { CATALOGUE_ERROR_MESSAGES } from './messages/catalogue.js';
import { CHAT_ERROR_MESSAGES } from './messages/chat.js';
import { COMMON_ERROR_MESSAGES } from './messages/common.js';
import { CONTENT_ERROR_MESSAGES } from './messages/content.js';
import { ORDER_ERROR_MESSAGES } from './messages/orders.js';
import { PAYMENT_ERROR_MESSAGES } from './messages/payments.js';
import { REPORT_ERROR_MESSAGES } from './messages/reports.js';
import { TOPUP_ERROR_MESSAGES } from './messages/topups.js';
import { getRefusal } from './RefusalError.js';

/** The Spanish text of each refusal reason and schema message. Both clients load it as `errors`. */
export const ERROR_MESSAGES = {
  ...COMMON_ERROR_MESSAGES,
  ...ACCOUNT_ERROR_MESSAGES,
  ...REPORT_ERROR_MESSAGES,
  ...ADMIN_ERROR_MESSAGES,
  ...BILL_ERROR_MESSAGES,
  ...CATALOGUE_ERROR_MESSAGES,
  ...CHAT_ERROR_MESSAGES,
  ...CONTENT_ERROR_MESSAGES,
  ...ORDER_ERROR_MESSAGES,
  ...PAYMENT_ERROR_MESSAGES,
  ...TOPUP_ERROR_MESSAGES,
};

function formatRetryDelay(minutes) {
  return minutes > 60 ? `${Math.ceil(minutes / 60)} h` : `${minutes} min`;
}

/** Returns the user's text for a result of `getRefusal`. `t` is the client's i18next function. */
export function translateRefusal(t, refusal) {
  const { reason, retryAfterMinutes } = refusal;
  const retryDelay = retryAfterMinutes && formatRetryDelay(retryAfterMinutes);
  return t([`errors.${reason}`, 'errors.request_refused'], { replace: { ...refusal, retryDelay } });
}

/** Returns the user's text for a thrown `error`. */
export function translateError(t, error) {
  const refusal = getRefusal(error);
  return refusal ? translateRefusal(t, refusal) : t('errors.connection_failed');
}

/** Returns the user's text for a form field's schema error, or undefined when it has none. */
export function translateFieldError(t, fieldError) {
  return fieldError && t([`errors.${fieldError.message}`, 'errors.field_invalid']);
}
