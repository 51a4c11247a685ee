import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { callFunction } from '../api/backend.js';
import { useDependencies } from './useDependencies.js';

/**
 * A mutation that calls the Cloud Function `name` with a `requestId`. Repeating the same input
 * after a failure reuses the ID, so a request whose reply was lost is applied once.
 */
export function useCallable(name, options) {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  const unconfirmedRequest = useRef(null);

  async function sendRequest(input) {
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

  return useMutation({ ...options, mutationFn: sendRequest, networkMode: 'always' });
}
