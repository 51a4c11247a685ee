import { getRefusal, isProgrammingError, RefusalError } from '@mapire/domain/errors';
import { MINUTE_MS } from '@mapire/domain/time';
import { randomUUID } from 'expo-crypto';
import { expirePaymentRequest, sendPaymentRequest } from '../api/payments';

// Money is never queued: after this long, the user no longer expects the charge.
const RESEND_PERIOD_MS = 10 * MINUTE_MS;

/** Resolves to the result of a copy that the server accepted, or else throws `refusalError`. */
async function expireRequest(backend, request, refusalError) {
  const result = await expirePaymentRequest(backend, request).catch((cause) => {
    // A refusal of this call leaves the outcome of `request` unknown.
    throw new Error(`expiring requestId ${request.requestId} failed`, { cause });
  });
  if (result.isExpired) throw refusalError;
  return result;
}

/** A refusal is final only once the ID has expired, since a delayed copy could still charge. */
async function repeatRequest(backend, request) {
  const { requestId, createdAt } = request;
  const expiryError = new RefusalError('payment_request_expired', `requestId ${requestId} expired`);
  if (Math.abs(Date.now() - createdAt) >= RESEND_PERIOD_MS)
    return expireRequest(backend, request, expiryError);

  const result = await sendPaymentRequest(backend, request).catch((error) => {
    if (!getRefusal(error)) throw error;
    return expireRequest(backend, request, error);
  });
  if (result.isExpired) throw expiryError;
  return result;
}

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
  async function awaitReply(reply) {
    try {
      const result = await reply;
      await deleteRequest();
      return result;
    } catch (error) {
      if (isProgrammingError(error)) reportError(error);
      if (!getRefusal(error)) return null;
      await deleteRequest();
      throw error;
    }
  }

  async function sendNewRequest(functionName, input) {
    const request = { functionName, requestId: randomUUID(), input, createdAt: Date.now() };
    await saveRequest(request);
    return awaitReply(sendPaymentRequest(backend, request));
  }

  return {
    sendNewRequest,
    resendRequest: (request) => awaitReply(repeatRequest(backend, request)),
  };
}
