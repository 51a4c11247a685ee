import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { callFunction } from '../api/backend.js';
import { hideErrorNotification, showErrorNotification } from '../utils/errorNotifications.js';
import { useDependencies } from './useDependencies.js';

/**
 * A mutation that calls the Cloud Function `name` with a `requestId`. Repeating the same input
 * after a failure reuses the ID, so a request whose reply was lost is applied once.
 *
 * A failure becomes a notification titled `errorTitle`, which a retry hides, when the component
 * does not render `error` (`hasInlineError: false`) or has unmounted.
 */
export function useCallable(name, { errorTitle, hasInlineError = true, ...options } = {}) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  const unconfirmedRequest = useRef(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function sendRequest(input) {
    if (errorTitle) hideErrorNotification(errorTitle);
    const inputHash = hashKey([input]);
    if (unconfirmedRequest.current?.inputHash !== inputHash) {
      unconfirmedRequest.current = { inputHash, requestId: crypto.randomUUID() };
    }
    const result = await callFunction(backend, name, {
      ...input,
      requestId: unconfirmedRequest.current.requestId,
    });
    unconfirmedRequest.current = null;
    queryClient.invalidateQueries();
    return result;
  }

  function showUnrenderedError(error) {
    if (hasInlineError && isMounted.current) return;
    showErrorNotification(errorTitle ?? t('common.changeFailed'), error);
  }

  return useMutation({
    onError: showUnrenderedError,
    ...options,
    mutationFn: sendRequest,
    networkMode: 'always',
  });
}
