import { Button } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoSearchOutline } from 'react-icons/io5';
import { usePagedQuery } from '../hooks/usePagedQuery.js';
import { EmptyState } from './EmptyState.jsx';
import { Page } from './Page.jsx';
import { PagedTable } from './PagedTable.jsx';

/**
 * A page that lists a query `definition` and opens `renderForm({ id, savedDocument, onClose })`
 * for a row, or with a new ID and a null `savedDocument` to create one. Its texts are under the
 * locale key `keyPrefix`.
 */
export function RecordsPage({
  keyPrefix,
  icon,
  definition,
  isFiltered = false,
  columns,
  renderForm,
  actions,
  children,
}) {
  const { t } = useTranslation('translation', { keyPrefix });
  const recordsQuery = usePagedQuery(definition);
  // A copy that does not follow the live row, so the server can refuse a stale edit.
  const [formProps, setFormProps] = useState(null);
  const openNewForm = () => setFormProps({ id: crypto.randomUUID(), savedDocument: null });

  const emptyState = isFiltered ? (
    <EmptyState
      icon={IoSearchOutline}
      title={t('noMatchesTitle')}
      message={t('noMatchesMessage')}
    />
  ) : (
    <EmptyState icon={icon} title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button variant="light" onClick={openNewForm}>
        {t('createFirst')}
      </Button>
    </EmptyState>
  );

  return (
    <Page
      title={t('title')}
      actions={
        <>
          {actions}
          <Button leftSection={<IoAdd size={18} />} onClick={openNewForm}>
            {t('create')}
          </Button>
        </>
      }
    >
      {children}
      <PagedTable
        query={recordsQuery}
        columns={columns}
        highlightedId={formProps?.id}
        onRowClick={({ record }) => setFormProps({ id: record.id, savedDocument: record })}
        emptyState={emptyState}
      />
      {formProps && renderForm({ ...formProps, onClose: () => setFormProps(null) })}
    </Page>
  );
}
