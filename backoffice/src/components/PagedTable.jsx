import { Button, Divider, Group, Paper, Text } from '@mantine/core';
import { formatInteger } from '@mapire/domain/formats';
import { DataTable } from 'mantine-datatable';
import { useTranslation } from 'react-i18next';
import { formatCount } from '../utils/formatCount.js';
import { QueryContent } from './QueryContent.jsx';

export function Pagination({ query }) {
  const { t } = useTranslation();
  const { data, offset, totalCount, hasNextPage } = query;
  const lastPosition = offset + data.length;
  const range = {
    first: formatInteger(offset + 1),
    last: formatInteger(lastPosition),
    total: formatCount(totalCount),
  };

  return (
    <Group px="md" py="xs" gap="xs">
      <Text size="sm" c="dimmed" flex={1}>
        {t('common.pageRange', range)}
      </Text>
      {offset > 0 && (
        <Button variant="subtle" onClick={query.showPreviousPage}>
          {t('common.previousPage')}
        </Button>
      )}
      {hasNextPage && (
        <Button variant="subtle" onClick={query.showNextPage}>
          {t('common.nextPage')}
        </Button>
      )}
    </Group>
  );
}

/** A DataTable over `usePagedQuery`, with its states and paging. Other props go to the table. */
export function PagedTable({ query, emptyState, highlightedId, ...tableProps }) {
  return (
    <Paper withBorder style={{ overflow: 'hidden' }}>
      <QueryContent query={query}>
        {(records) =>
          records.length === 0 ? (
            emptyState
          ) : (
            <>
              <DataTable
                records={records}
                verticalSpacing="xs"
                horizontalSpacing="md"
                highlightOnHover={Boolean(tableProps.onRowClick)}
                rowBackgroundColor={({ id }) => (id === highlightedId ? 'brand.0' : undefined)}
                {...tableProps}
              />
              <Divider />
              <Pagination query={query} />
            </>
          )
        }
      </QueryContent>
    </Paper>
  );
}
