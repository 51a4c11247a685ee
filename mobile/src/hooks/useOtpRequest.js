import { getRefusal } from '@mapire/domain/errors';
import { SECOND_MS } from '@mapire/domain/time';
import { requestOtp } from '../api/accounts';
import { useDependencies } from '../context/DependenciesContext';
import { useAction } from './useAction';

// A code that was sent moments ago is still valid, so this refusal lets the user go on.
function acceptRecentCode(error) {
  const refusal = getRefusal(error);
  if (refusal?.reason !== 'otp_resend_too_soon') throw error;
  return refusal;
}

/** An action that sends a code to a contact, then calls `onSent({ contact, resendAt })`. */
export function useOtpRequest(onSent) {
  const { backend } = useDependencies();

  async function sendCode(contact) {
    const { retryAfterSeconds } = await requestOtp(backend, contact).catch(acceptRecentCode);
    return { contact, resendAt: Date.now() + retryAfterSeconds * SECOND_MS };
  }

  return useAction(sendCode, { onSuccess: onSent });
}
