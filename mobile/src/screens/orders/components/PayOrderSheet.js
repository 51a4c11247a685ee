import { repriceOrder } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { PaymentRequestStatus } from '../../../components/payment/PaymentRequestStatus';
import { PaymentSheet } from '../../../components/payment/PaymentSheet';
import { PaymentUnavailableBanner } from '../../../components/payment/PaymentUnavailableBanner';
import { usePaymentRequest } from '../../../hooks/usePaymentRequest';

/** Pays a declined order with another card. While `sheet` is closed, it shows only its notices. */
export function PayOrderSheet({ order, usdToVes, sheet, onPaid }) {
  const { t } = useTranslation();
  // It runs in every status: a request whose reply was lost is settled even once the order is paid.
  const request = usePaymentRequest({
    functionName: 'payOrder',
    scope: order.id,
    onResult({ payment }) {
      if (payment.status !== 'declined') sheet.close();
      if (payment.status === 'approved') onPaid();
    },
  });
  if (order.status !== 'pending_payment') return null;

  const { cardUsdCents, cardVesCents } = repriceOrder(order, usdToVes);
  return (
    <>
      <PaymentUnavailableBanner />
      {!sheet.isOpen && request.isUnconfirmed && <PaymentRequestStatus request={request} />}
      <PaymentSheet
        isCardOnly
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('orders.retry.title', { number: order.number })}
        amountVesCents={cardVesCents}
        amountUsdCents={cardUsdCents}
        request={request}
        onConfirm={(paymentChoice) => request.send({ orderId: order.id, paymentChoice })}
      />
    </>
  );
}
