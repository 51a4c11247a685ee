import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../ErrorBanner';
import { ConfirmingBanner } from './ConfirmingBanner';

/** Shows that `request`, from `usePaymentRequest`, is unconfirmed, refused or declined. */
export function PaymentRequestStatus({ request }) {
  const { t } = useTranslation();
  if (!request.isUnconfirmed) return <ErrorBanner error={request.error} />;
  return (
    <ConfirmingBanner
      title={t('payments.confirming.requestTitle')}
      message={t('payments.confirming.requestMessage')}
      isChecking={request.isSending}
      onCheck={request.resend}
    />
  );
}
