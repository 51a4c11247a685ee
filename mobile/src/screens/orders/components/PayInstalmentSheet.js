import { convertUsdToVes } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { PaymentRequestStatus } from '../../../components/payment/PaymentRequestStatus';
import { PaymentSheet } from '../../../components/payment/PaymentSheet';
import { PendingPaymentBanner } from '../../../components/payment/PendingPaymentBanner';
import { useShowToast } from '../../../context/ToastContext';
import { usePaymentRequest } from '../../../hooks/usePaymentRequest';

/** What became of the last attempt. A decline can arrive long after its request was answered. */
function LastAttemptNotice({ order: { pendingPaymentId, declineReason }, request }) {
  const { t } = useTranslation();
  if (pendingPaymentId) return <PendingPaymentBanner paymentId={pendingPaymentId} />;
  if (request.isUnconfirmed || request.error) return <PaymentRequestStatus request={request} />;
  if (!declineReason) return null;
  const message = t([`errors.${declineReason}`, 'errors.card_declined']);
  return <Banner tone="error" icon="alert-circle-outline" message={message} />;
}

/** Pays `instalment`. While that is null the sheet is closed, and the last attempt is shown. */
export function PayInstalmentSheet({ order, instalment, usdToVes, onClose }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { index, amountUsdCents = 0 } = instalment ?? {};
  const request = usePaymentRequest({
    functionName: 'payInstalment',
    scope: order.id,
    onResult({ payment }, { instalmentIndex }) {
      if (payment.status !== 'declined') onClose();
      if (payment.status === 'approved') {
        showToast({ message: t('orders.instalments.paidToast', { index: instalmentIndex }) });
      }
    },
  });

  return (
    <>
      {!instalment && <LastAttemptNotice order={order} request={request} />}
      <PaymentSheet
        isOpen={Boolean(instalment)}
        onClose={onClose}
        title={t('orders.instalments.sheetTitle', {
          index,
          instalmentCount: order.instalmentCount,
        })}
        amountUsdCents={amountUsdCents}
        amountVesCents={usdToVes && convertUsdToVes(amountUsdCents, usdToVes)}
        request={request}
        onConfirm={(paymentChoice) =>
          request.send({ orderId: order.id, instalmentIndex: index, paymentChoice })
        }
      />
    </>
  );
}
