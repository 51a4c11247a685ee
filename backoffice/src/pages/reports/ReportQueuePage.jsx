import { parseReportNumber } from '@mapire/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberSearch } from '../../components/NumberSearch.jsx';
import { Page } from '../../components/Page.jsx';
import { useUrlState } from '../../hooks/useUrlState.js';
import { removeDraft } from '../../utils/drafts.js';
import { BulkStatusDialog } from './components/bulk/BulkStatusDialog.jsx';
import { ReportPanel } from './components/detail/ReportPanel.jsx';
import { ExportButton } from './components/queue/ExportButton.jsx';
import { QueueCounts } from './components/queue/QueueCounts.jsx';
import { QueueFilters } from './components/queue/QueueFilters.jsx';
import { QueueTable } from './components/queue/QueueTable.jsx';
import { SelectionBar } from './components/queue/SelectionBar.jsx';
import { queueUrlSchema } from './queueUrlSchema.js';

export function ReportQueuePage() {
  const { t } = useTranslation();
  const [{ reportId, ...filters }, updateUrl] = useUrlState(queueUrlSchema);
  const [selectedReports, setSelectedReports] = useState([]);
  const [bulkChange, setBulkChange] = useState(null);

  const openReport = (id) => updateUrl({ reportId: id });

  // A selection must not outlive the filters that showed it.
  function updateView(changes) {
    setSelectedReports([]);
    updateUrl(changes);
  }

  function finishBulkChange() {
    // A change to an outage starts from the note of the open report, which is now sent.
    if (bulkChange.outageId) removeDraft(reportId);
    updateView({ reportId: null });
  }

  return (
    <Page
      title={t('reports.title')}
      actions={
        <>
          <NumberSearch
            label={t('reports.search')}
            invalidMessage={t('reports.searchInvalid')}
            parseNumber={parseReportNumber}
            value={filters.number}
            onChange={(number) => updateView({ number })}
          />
          <ExportButton filters={filters} />
        </>
      }
      panel={
        reportId && (
          <ReportPanel
            key={reportId}
            reportId={reportId}
            onOpenReport={openReport}
            onBulkChange={setBulkChange}
            onClose={() => updateUrl({ reportId: null })}
          />
        )
      }
    >
      <QueueCounts />
      {!filters.number && <QueueFilters filters={filters} onChange={updateView} />}
      <QueueTable
        filters={filters}
        openReportId={reportId}
        onOpenReport={openReport}
        selectedReports={selectedReports}
        onSelectionChange={setSelectedReports}
      />
      <SelectionBar
        count={selectedReports.length}
        onChangeStatus={() => setBulkChange({ reports: selectedReports })}
        onClear={() => setSelectedReports([])}
      />
      {bulkChange && (
        <BulkStatusDialog
          {...bulkChange}
          onComplete={finishBulkChange}
          onClose={() => setBulkChange(null)}
        />
      )}
    </Page>
  );
}
