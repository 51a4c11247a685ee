import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { signInWithOtp } from '../../../api/accounts';
import { useDependencies } from '../../../context/DependenciesContext';
import { useSaveState } from '../../../context/StoreContext';
import { useAction } from '../../../hooks/useAction';
import { sessionStore } from '../../../stores/sessionStore';

/** An action that takes a code and starts the session of `contact`. */
export function useOtpSignIn(contact, options) {
  const { backend } = useDependencies();
  const saveSession = useSaveState(sessionStore);
  // One ID for every attempt lets the user repeat a correct code whose reply was lost.
  const [requestId] = useState(randomUUID);

  return useAction(async (code) => {
    await saveSession(await signInWithOtp(backend, { phoneOrEmail: contact, code, requestId }));
  }, options);
}
