import { Badge, Group, Paper, Stack, Text, UnstyledButton } from '@mantine/core';
import { formatTimeAgo } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import {
  formatItemNames,
  FULFILMENT_LABELS,
  listDestinations,
  listLaterOrderStatuses,
} from '@mapire/domain/orders';
import { useNow } from '../../../hooks/useNow.js';
import classes from '../OrderBoard.module.css';
import { ItemImage } from './ItemImage.jsx';
import { StatusButton } from './StatusButton.jsx';

export function BoardCard({ order, isOpen, onOpen }) {
  const now = useNow();
  const [nextStatus] = listLaterOrderStatuses(order.status);

  return (
    <Paper
      component="article"
      withBorder
      radius="md"
      p="xs"
      mod={{ open: isOpen }}
      className={classes.card}
    >
      <Stack component={UnstyledButton} w="100%" gap={8} onClick={onOpen}>
        <Group justify="space-between" gap={4}>
          <Text size="sm" fw={700}>
            {order.number}
          </Text>
          <Badge px={8} color={order.isSeatOrder ? 'error' : 'neutral'}>
            {FULFILMENT_LABELS[order.fulfilment]}
          </Badge>
        </Group>
        <Group gap="sm" wrap="nowrap">
          <ItemImage item={order.items[0]} className={classes.cardImage} />
          <div>
            <Text size="sm" lh="xs" lineClamp={2}>
              {formatItemNames(order)}
            </Text>
            <Text size="xs" c="dimmed">
              {`${formatUsd(order.totalUsdCents)} · ${formatTimeAgo(order.createdAt, now)}`}
            </Text>
          </div>
        </Group>
        <Text size="xs" fw={600}>
          {listDestinations(order)[0].title}
        </Text>
      </Stack>
      {nextStatus && <StatusButton order={order} status={nextStatus} variant="light" mt="sm" />}
    </Paper>
  );
}
