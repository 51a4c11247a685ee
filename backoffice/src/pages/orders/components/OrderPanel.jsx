import { Button, Group, Stack, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { canRefundOrder, formatOrderTitle, listLaterOrderStatuses } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { IoSearchOutline } from 'react-icons/io5';
import { defineOrderQuery } from '../../../api/orders.js';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { PanelFooter, SidePanel } from '../../../components/Page.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { OrderFacts } from './OrderFacts.jsx';
import { RefundDialog } from './RefundDialog.jsx';
import { StatusBadge } from './StatusBadge.jsx';
import { StatusButton } from './StatusButton.jsx';

function OrderActions({ order }) {
  const { t } = useTranslation();
  const [isDialogOpen, dialog] = useDisclosure();
  const [nextStatus] = listLaterOrderStatuses(order.status);
  const canRefund = canRefundOrder(order);

  return (
    <>
      {(canRefund || nextStatus) && (
        <PanelFooter>
          <Group grow gap="sm">
            {canRefund && (
              <Button variant="outline" color="error" size="md" onClick={dialog.open}>
                {t('orders.refund.action')}
              </Button>
            )}
            {nextStatus && (
              <StatusButton key={nextStatus} order={order} status={nextStatus} size="md" />
            )}
          </Group>
        </PanelFooter>
      )}
      {isDialogOpen && <RefundDialog order={order} onClose={dialog.close} />}
    </>
  );
}

export function OrderPanel({ orderId, onClose }) {
  const { t } = useTranslation();
  const orderQuery = useLiveQuery(defineOrderQuery(orderId));

  function renderOrder(order) {
    if (!order) {
      return (
        <EmptyState
          icon={IoSearchOutline}
          title={t('orders.detail.notFoundTitle')}
          message={t('orders.detail.notFoundMessage')}
        />
      );
    }
    return (
      <>
        <Group gap="sm" pr="xl" mih={34}>
          <Title order={2}>{formatOrderTitle(order)}</Title>
          <StatusBadge order={order} />
        </Group>
        <Stack gap="sm">
          <OrderFacts order={order} />
        </Stack>
        <OrderActions order={order} />
      </>
    );
  }

  return (
    <SidePanel label={t('orders.detail.label')} onClose={onClose}>
      <QueryContent query={orderQuery}>{renderOrder}</QueryContent>
    </SidePanel>
  );
}
