import { Badge, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { defineOrderListQuery } from '../../../api/orders.js';
import { Pagination } from '../../../components/PagedTable.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { formatCount } from '../../../utils/formatCount.js';
import classes from '../OrderBoard.module.css';
import { BoardCard } from './BoardCard.jsx';

const PAGE_SIZE = 10;

export function BoardColumn({ status, openOrderId, onOpenOrder }) {
  const { t } = useTranslation();
  const query = usePagedQuery({ ...defineOrderListQuery({ status }), pageSize: PAGE_SIZE });
  const title = t(`orders.board.${status}.title`);

  function renderCards(orders) {
    if (orders.length === 0) {
      return (
        <Text size="sm" c="dimmed" ta="center" px="sm" py="xl">
          {t(`orders.board.${status}.empty`)}
        </Text>
      );
    }
    return orders.map((order) => (
      <BoardCard
        key={order.id}
        order={order}
        isOpen={order.id === openOrderId}
        onOpen={() => onOpenOrder(order.id)}
      />
    ));
  }

  return (
    <Paper component="section" aria-label={title} className={classes.column}>
      <Group justify="space-between" gap={4} px="md" pt="sm">
        <Title order={2} size="h3">
          {title}
        </Title>
        {query.totalCount !== undefined && (
          <Badge variant="white" color="neutral">
            {formatCount(query.totalCount)}
          </Badge>
        )}
      </Group>
      <Stack gap={8} p={8}>
        <QueryContent query={query}>{renderCards}</QueryContent>
      </Stack>
      {query.data && (query.hasNextPage || query.offset > 0) && <Pagination query={query} />}
    </Paper>
  );
}
