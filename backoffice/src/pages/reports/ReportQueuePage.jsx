import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page.jsx';
import { useUrlState } from '../../hooks/useUrlState.js';
import { NumberSearch } from './components/NumberSearch.jsx';
import { QueueCounts } from './components/QueueCounts.jsx';
import { QueueFilters } from './components/QueueFilters.jsx';
import { QueueTable } from './components/QueueTable.jsx';
import { ReportPanel } from './components/ReportPanel.jsx';
import { queueUrlSchema } from './queueUrlSchema.js';

export default function ReportQueuePage() {
  const { t } = useTranslation();
  const [{ reportId, ...filters }, updateUrl] = useUrlState(queueUrlSchema);

  return (
    <Page
      title={t('reports.title')}
      actions={
        <NumberSearch initialNumber={filters.number} onChange={(number) => updateUrl({ number })} />
      }
      panel={
        reportId && (
          <ReportPanel
            key={reportId}
            reportId={reportId}
            onClose={() => updateUrl({ reportId: null })}
          />
        )
      }
    >
      <QueueCounts />
      {!filters.number && <QueueFilters filters={filters} onChange={updateUrl} />}
      <QueueTable
        filters={filters}
        openReportId={reportId}
        onOpenReport={(id) => updateUrl({ reportId: id })}
      />
    </Page>
  );
}
