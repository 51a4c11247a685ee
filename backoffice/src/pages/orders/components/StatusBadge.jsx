import { Badge } from '@mantine/core';
import { getOrderStatusBadge } from '@mapire/domain/orders';

export function StatusBadge({ order }) {
  const { label, tone } = getOrderStatusBadge(order);
  return <Badge color={tone}>{label}</Badge>;
}
