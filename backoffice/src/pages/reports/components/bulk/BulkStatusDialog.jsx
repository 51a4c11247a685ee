import { Modal, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchOutageReports } from '../../../../api/outages.js';
import { QueryContent } from '../../../../components/QueryContent.jsx';
import { useDependencies } from '../../../../hooks/useDependencies.js';
import { useBulkStatusChange } from '../../hooks/useBulkStatusChange.js';
import { BulkProgress } from './BulkProgress.jsx';
import { BulkStatusForm } from './BulkStatusForm.jsx';

function OutageStatusForm({ outageId, ...formProps }) {
  const { backend } = useDependencies();
  // Fetched once per dialog: the list must not change while the operator confirms it.
  const reportsQuery = useQuery({
    queryKey: ['outages', 'reports', outageId],
    queryFn: () => fetchOutageReports(backend, outageId),
    networkMode: 'always',
    retry: false,
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <QueryContent query={reportsQuery}>
      {(reports) => <BulkStatusForm reports={reports} {...formProps} />}
    </QueryContent>
  );
}

/** Moves `reports`, or every open report of `outageId`, to one status. Mount it to open it. */
export function BulkStatusDialog({ reports, outageId, defaultValues, onComplete, onClose }) {
  const { t } = useTranslation();
  const bulkChange = useBulkStatusChange({ onComplete });
  const formProps = { defaultValues, onSubmit: bulkChange.startChange, onCancel: onClose };

  function renderContent() {
    if (bulkChange.progress) return <BulkProgress bulkChange={bulkChange} onClose={onClose} />;
    if (outageId) return <OutageStatusForm outageId={outageId} {...formProps} />;
    return <BulkStatusForm reports={reports} {...formProps} />;
  }

  return (
    <Modal
      opened
      centered
      size={500}
      radius="lg"
      padding="lg"
      title={
        <Text span fz="h2" fw={700}>
          {t(outageId ? 'reports.bulk.outageTitle' : 'reports.bulk.selectionTitle')}
        </Text>
      }
      onClose={onClose}
      closeOnClickOutside={false}
      closeOnEscape={bulkChange.isSuccess}
      withCloseButton={!bulkChange.isPending}
      closeButtonProps={{ 'aria-label': t('common.close') }}
    >
      {renderContent()}
    </Modal>
  );
}
