import { Badge, Button, Group } from '@mantine/core';
import { formatDateTime } from '@mapire/domain/formats';
import { PUBLICATION_STATUSES } from '@mapire/domain/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import { z } from 'zod';
import { defineContentListQuery } from '../../../api/content.js';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { FilterSelect } from '../../../components/FilterSelect.jsx';
import { Page } from '../../../components/Page.jsx';
import { PagedTable } from '../../../components/PagedTable.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { useUrlState } from '../../../hooks/useUrlState.js';

const urlSchema = z.object({ status: z.enum(Object.keys(PUBLICATION_STATUSES)).catch(null) });

function renderStatus({ status }) {
  const { label, tone } = PUBLICATION_STATUSES[status];
  return <Badge color={tone}>{label}</Badge>;
}

/**
 * The table of `collectionName`, with `columns` followed by the status and the last change. A row
 * or the create button opens `<Editor id savedDocument onClose />`.
 */
export function ContentListPage({ collectionName, icon, statuses, columns, editor: Editor }) {
  const { t } = useTranslation();
  const now = useNow();
  const [{ status }, updateUrl] = useUrlState(urlSchema);
  const listQuery = usePagedQuery(defineContentListQuery(collectionName, status));
  // A copy that does not follow the live list, so the server can refuse a stale edit.
  const [editorProps, setEditorProps] = useState(null);

  return (
    <Page
      title={t(`content.${collectionName}.title`)}
      actions={
        <Button
          leftSection={<IoAdd size={20} />}
          onClick={() => setEditorProps({ id: crypto.randomUUID(), savedDocument: null })}
        >
          {t(`content.${collectionName}.create`)}
        </Button>
      }
    >
      <Group>
        <FilterSelect
          label={t('content.status')}
          data={statuses.map((value) => ({ value, label: PUBLICATION_STATUSES[value].label }))}
          value={status}
          onChange={(value) => updateUrl({ status: value })}
        />
      </Group>
      <PagedTable
        query={listQuery}
        columns={[
          ...columns,
          { accessor: 'status', title: t('content.status'), render: renderStatus },
          {
            accessor: 'updatedAt',
            title: t('content.updatedAt'),
            render: ({ updatedAt }) => formatDateTime(updatedAt, now),
          },
        ]}
        highlightedId={editorProps?.id}
        onRowClick={({ record }) => setEditorProps({ id: record.id, savedDocument: record })}
        emptyState={
          <EmptyState
            icon={icon}
            title={t(status ? 'content.noMatchesTitle' : `content.${collectionName}.emptyTitle`)}
            message={t(
              status ? 'content.noMatchesMessage' : `content.${collectionName}.emptyMessage`,
            )}
          />
        }
      />
      {editorProps && <Editor {...editorProps} onClose={() => setEditorProps(null)} />}
    </Page>
  );
}
