import { getRefusal, isCallerRefusal, RefusalError } from '@mapire/domain/errors';
import { MINUTE_MS } from '@mapire/domain/time';
import { randomUUID } from 'expo-crypto';
import { expirePaymentRequest, sendPaymentRequest } from '../api/payments';

// Money is never queued: after this long, the user no longer expects the charge.
const RESEND_PERIOD_MS = 10 * MINUTE_MS;

/** Sends the requests of one form, keeping each in `store` under `key` until its outcome is known. */
export function createPaymentRequestSender({ backend, reportError }, store, key) {
  const deleteRequest = () => store.saveState({ [key]: undefined }).catch(reportError);

  async function saveRequest(request) {
    try {
      await store.saveState({ [key]: request });
    } catch (error) {
      store.setState({ [key]: undefined });
      throw new RefusalError('storage_full', `saving request ${key} failed: ${error.message}`);
    }
  }

  /** Resolves to the result, or to null when the outcome is unknown. A refusal is thrown. */
  async function awaitReply(reply, isFinalRefusal) {
    try {
      const result = await reply;
      await deleteRequest();
      return result;
    } catch (error) {
      const refusal = getRefusal(error);
      if (!refusal || !isFinalRefusal(refusal)) return null;
      await deleteRequest();
      throw error;
    }
  }

  async function sendNewRequest(functionName, input) {
    const request = { functionName, requestId: randomUUID(), input, createdAt: Date.now() };
    await saveRequest(request);
    return awaitReply(sendPaymentRequest(backend, request), () => true);
  }

  async function resendRequest(request) {
    const isRecent = Math.abs(Date.now() - request.createdAt) < RESEND_PERIOD_MS;
    const reply = isRecent
      ? sendPaymentRequest(backend, request)
      : expirePaymentRequest(backend, request);
    const result = await awaitReply(reply, (refusal) => !isCallerRefusal(refusal));
    if (result?.isExpired) {
      throw new RefusalError('payment_request_expired', `${request.requestId} was never received`);
    }
    return result;
  }

  return { sendNewRequest, resendRequest };
}
