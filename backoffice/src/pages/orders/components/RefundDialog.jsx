import { Paper, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import {
  calculateRefund,
  isOrderDispatched,
  listRefundRows,
  refundNoteSchema,
} from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { AmountRows } from './AmountRows.jsx';

export function RefundDialog({ order, onClose }) {
  const { t } = useTranslation();
  const { id: orderId, number, cashbackCreditedUsdCents, pointsCredited } = order;
  const { control, handleSubmit } = useSchemaForm(refundNoteSchema, { note: '' });
  const refundRows = listRefundRows(calculateRefund(order));
  const refund = useCallable('refundOrder', {
    onSuccess() {
      notifications.show({ message: t('orders.refund.done', { number }) });
      onClose();
    },
  });

  return (
    <ConfirmDialog
      isDestructive
      title={t('orders.refund.title', { number })}
      message={t(
        isOrderDispatched(order) ? 'orders.refund.notRestocked' : 'orders.refund.restocked',
      )}
      confirmLabel={t('orders.refund.confirm')}
      mutation={refund}
      onConfirm={handleSubmit(({ note }) => refund.mutate({ orderId, note }))}
      onClose={onClose}
    >
      {refundRows.length > 0 && (
        <Paper withBorder radius="md" p="sm">
          <AmountRows rows={refundRows} />
        </Paper>
      )}
      {cashbackCreditedUsdCents + pointsCredited > 0 && (
        <Text size="xs" c="dimmed">
          {t('orders.refund.withholding')}
        </Text>
      )}
      <FormField
        control={control}
        name="note"
        label={t('orders.refund.note')}
        description={t('orders.refund.noteHint')}
        data-autofocus
      />
    </ConfirmDialog>
  );
}
