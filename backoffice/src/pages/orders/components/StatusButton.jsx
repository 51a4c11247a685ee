import { Button } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { getOrderStatusBadge } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../../hooks/useCallable.js';

/** Moves `order` to `status`. The outcome is a notification, because the card leaves its column. */
export function StatusButton({ order, status, ...buttonProps }) {
  const { t } = useTranslation();
  const { label } = getOrderStatusBadge({ ...order, status });
  const update = useCallable('updateOrderStatus', {
    onSuccess: () =>
      notifications.show({
        message: t('orders.statusSaved', { number: order.number, status: label }),
      }),
    errorTitle: t('orders.statusFailed', { number: order.number }),
    hasInlineError: false,
  });

  return (
    <Button
      fullWidth
      px="xs"
      loading={update.isPending}
      onClick={() => update.mutate({ orderId: order.id, expectedStatus: order.status, status })}
      {...buttonProps}
    >
      {t(`orders.actions.${status}`, { context: order.fulfilment })}
    </Button>
  );
}
