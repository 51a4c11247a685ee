import { isProgrammingError, translateError } from '@mapire/domain/errors';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/DependenciesContext';

/**
 * Wraps an asynchronous user action. `run(input)` does nothing while an earlier run is pending,
 * so a double tap acts once. `errorMessage` is the user's text for the last failure. `options`
 * are those of TanStack Query's `useMutation`.
 */
export function useAction(performAction, options) {
  const { t } = useTranslation();
  const { reportError } = useDependencies();
  const isRunning = useRef(false);
  const { mutate, isPending, data, error, reset } = useMutation({
    ...options,
    async mutationFn(input) {
      try {
        return await performAction(input);
      } catch (actionError) {
        if (isProgrammingError(actionError)) reportError(actionError);
        throw actionError;
      } finally {
        isRunning.current = false;
      }
    },
  });

  function runAction(input) {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }

  return {
    run: runAction,
    reset,
    isPending,
    data,
    error,
    errorMessage: error && translateError(t, error),
  };
}
