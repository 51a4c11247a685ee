import { Modal, Stack } from '@mantine/core';
import { formatParish } from '@mapire/domain/areas';
import { getProblem } from '@mapire/domain/reports';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { defineOutageQuery, fetchOutageReports } from '../../../../api/outages.js';
import { QueryContent } from '../../../../components/QueryContent.jsx';
import { useDependencies } from '../../../../hooks/useDependencies.js';
import { useLiveQuery } from '../../../../hooks/useLiveQuery.js';
import { useBulkStatusChange } from '../../hooks/useBulkStatusChange.js';
import { ProblemHeader } from '../ProblemHeader.jsx';
import { BulkProgress } from './BulkProgress.jsx';
import { BulkStatusForm } from './BulkStatusForm.jsx';

function OutageHeader({ outageId }) {
  const outage = useLiveQuery(defineOutageQuery(outageId)).data;
  if (!outage?.reportCount) return null;
  return <ProblemHeader problem={getProblem(outage)} subtitle={formatParish(outage.parishId)} />;
}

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
    <Stack>
      <OutageHeader outageId={outageId} />
      <QueryContent query={reportsQuery}>
        {(reports) => <BulkStatusForm reports={reports} {...formProps} />}
      </QueryContent>
    </Stack>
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
      size={500}
      title={t(outageId ? 'reports.bulk.outageTitle' : 'reports.bulk.selectionTitle')}
      onClose={onClose}
      closeOnClickOutside={false}
      closeOnEscape={bulkChange.isSuccess}
      withCloseButton={!bulkChange.isPending}
    >
      {renderContent()}
    </Modal>
  );
}
