import { Button } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Page } from '../../../components/Page.jsx';
import { PagedTable } from '../../../components/PagedTable.jsx';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';

/**
 * A page that lists a query `definition` and opens `renderForm(record, onClose)` for a row, or with
 * a null record to create one. Its texts are under the locale key `keyPrefix`.
 */
export function RecordsPage({
  keyPrefix,
  icon,
  definition,
  columns,
  renderForm,
  actions,
  children,
}) {
  const { t } = useTranslation('translation', { keyPrefix });
  const recordsQuery = usePagedQuery(definition);
  // The record does not follow the live row: a form compares against what it was opened with.
  const [editor, setEditor] = useState(null);

  return (
    <Page
      title={t('title')}
      actions={
        <>
          {actions}
          <Button leftSection={<IoAdd size={18} />} onClick={() => setEditor({ record: null })}>
            {t('create')}
          </Button>
        </>
      }
    >
      {children}
      <PagedTable
        query={recordsQuery}
        columns={columns}
        highlightedId={editor?.record?.id}
        onRowClick={({ record }) => setEditor({ record })}
        emptyState={<EmptyState icon={icon} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
      {editor && renderForm(editor.record, () => setEditor(null))}
    </Page>
  );
}
