import { getRefusal, RefusalError } from '@mapire/domain/errors';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useIsOffline } from '../context/NetworkContext';
import { usePersistedStore, useStoreValue } from '../context/StoreContext';
import { createPaymentRequestSender } from '../offline/paymentRequests';
import { paymentRequestsStore } from '../stores/paymentRequestsStore';
import { serverClockStore } from '../stores/serverClockStore';
import { useAction } from './useAction';

const RESEND_INTERVAL_MS = 5000;

/**
 * Calls the paying function `functionName`. `send(input)` adds a new request ID. A request with no
 * reply `isUnconfirmed`: it is resent under the same ID whenever this screen is open, after a
 * restart too, and no other starts. `scope` separates forms that share a function.
 *
 * `onResult(result, input)` receives every reply, and `onRefusal({ reason })` every refusal or
 * declined card, which is also the `error`.
 */
export function usePaymentRequest({ functionName, scope = '', onResult, onRefusal }) {
  const dependencies = useDependencies();
  const store = usePersistedStore(paymentRequestsStore);
  const serverClock = usePersistedStore(serverClockStore);
  const key = `${functionName}:${scope}`;
  const hasSavedRequest = useStoreValue(paymentRequestsStore, (state) => Boolean(state[key]));
  const [isFirstAttempt, setIsFirstAttempt] = useState(false);
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();

  // The offset is kept in memory only, because the user can correct the phone's clock.
  function updateServerClock({ serverTime }) {
    if (serverTime) serverClock.setState({ offsetMs: serverTime - Date.now() });
  }

  function handleResult(result, input) {
    if (!result) return null;
    const { payment } = result;
    updateServerClock(result);
    if (payment?.status === 'approved') dependencies.device.haptics.playSuccessFeedback();
    onResult?.(result, input);
    if (payment?.status === 'declined') {
      throw new RefusalError(payment.declineReason, `payment ${payment.id} was declined`);
    }
    return result;
  }

  async function submitRequest(input) {
    const { sendNewRequest, resendRequest } = createPaymentRequestSender(dependencies, store, key);
    const savedRequest = store.getState()[key];
    if (savedRequest) return handleResult(await resendRequest(savedRequest), savedRequest.input);
    if (!input) return null;
    setIsFirstAttempt(true);
    return handleResult(await sendNewRequest(functionName, input), input);
  }

  function handleError(error) {
    const refusal = getRefusal(error);
    if (!refusal) return dependencies.reportError(error);
    updateServerClock(refusal);
    return onRefusal?.(refusal);
  }

  const action = useAction(submitRequest, {
    onError: handleError,
    onSettled: () => setIsFirstAttempt(false),
  });

  const isUnconfirmed = hasSavedRequest && !isFirstAttempt;
  const shouldResend = isUnconfirmed && isFocused && !isOffline;
  const resendSavedRequest = useEffectEvent(() => action.run());
  useEffect(() => {
    if (!shouldResend) return undefined;
    resendSavedRequest();
    const timer = setInterval(() => resendSavedRequest(), RESEND_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldResend]);

  return {
    send: action.run,
    resend: () => action.run(),
    isSending: action.isPending,
    isUnconfirmed,
    isAccepted: Boolean(action.data),
    error: action.error,
    clearError: () => action.error && action.reset(),
  };
}
