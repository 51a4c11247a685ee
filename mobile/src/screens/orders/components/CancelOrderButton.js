import { calculateRefund, listRefundRows } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { cancelOrder } from '../../../api/orders';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { SummaryRows } from '../../../components/orders/SummaryRows';
import { useDependencies } from '../../../context/DependenciesContext';
import { useShowToast } from '../../../context/ToastContext';
import { useDisclosure } from '../../../hooks/useDisclosure';

export function CancelOrderButton({ order }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const showToast = useShowToast();
  const sheet = useDisclosure();
  const refundRows = listRefundRows(calculateRefund(order));
  const consequences = [
    t('orders.cancel.message'),
    order.financed && t('orders.cancel.instalments'),
    order.discountCode && t('orders.cancel.code', { code: order.discountCode }),
    order.pendingPaymentId && t('orders.refund.pendingPayment'),
    refundRows.length > 0 && t('orders.cancel.refund'),
  ];

  async function confirmCancellation() {
    await cancelOrder(backend, order.id);
    showToast({ message: t('orders.cancel.done') });
  }

  return (
    <>
      <Button variant="plainDestructive" label={t('orders.cancel.action')} onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('orders.cancel.title')}
        message={consequences.filter(Boolean).join(' ')}
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('orders.cancel.keep')}
        onConfirm={confirmCancellation}
      >
        {refundRows.length > 0 && (
          <Card>
            <SummaryRows rows={refundRows} />
          </Card>
        )}
      </ConfirmSheet>
    </>
  );
}
