import { Badge, Group } from '@mantine/core';
import { formatDateTime } from '@mapire/domain/formats';
import { PUBLICATION_STATUSES } from '@mapire/domain/media';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { defineContentListQuery } from '../../../api/content.js';
import { FilterSelect } from '../../../components/FilterSelect.jsx';
import { RecordsPage } from '../../../components/RecordsPage.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useUrlState } from '../../../hooks/useUrlState.js';

const urlSchema = z.object({ status: z.enum(Object.keys(PUBLICATION_STATUSES)).catch(null) });

function renderStatus({ status }) {
  const { label, tone } = PUBLICATION_STATUSES[status];
  return <Badge color={tone}>{label}</Badge>;
}

/**
 * A RecordsPage over `collectionName` that filters by `statuses`, and adds the status and the last
 * change to `columns`.
 */
export function ContentListPage({ collectionName, statuses, columns, ...pageProps }) {
  const { t } = useTranslation();
  const now = useNow();
  const [{ status }, updateUrl] = useUrlState(urlSchema);

  return (
    <RecordsPage
      {...pageProps}
      definition={defineContentListQuery(collectionName, status)}
      isFiltered={status !== null}
      columns={[
        ...columns,
        { accessor: 'status', title: t('content.status'), render: renderStatus },
        {
          accessor: 'updatedAt',
          title: t('content.updatedAt'),
          render: ({ updatedAt }) => formatDateTime(updatedAt, now),
        },
      ]}
    >
      <Group>
        <FilterSelect
          label={t('content.status')}
          data={statuses.map((value) => ({ value, label: PUBLICATION_STATUSES[value].label }))}
          value={status}
          onChange={(value) => updateUrl({ status: value })}
        />
      </Group>
    </RecordsPage>
  );
}
