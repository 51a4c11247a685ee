import { Button, DownloadTrigger } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { RefusalError } from '@mapire/domain/errors';
import { getCaracasDate } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';
import { fetchReportPages } from '../../../../api/reports.js';
import { useDependencies } from '../../../../hooks/useDependencies.js';
import {
  hideErrorNotification,
  showErrorNotification,
} from '../../../../utils/errorNotifications.js';
import { buildCountValues } from '../../statisticFormats.js';

async function fetchCsvFile(backend, filters, fileName) {
  const pages = await fetchReportPages(backend, 'exportReports', { filters });
  const rowCount = pages.reduce((total, page) => total + page.rowCount, 0);
  if (rowCount === 0) throw new RefusalError('export_empty', 'no report matches the filters');

  const csvPages = pages.map(({ csv }) => csv);
  return { file: new File(csvPages, fileName, { type: 'text/csv' }), rowCount };
}

export function ExportButton({ filters }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const errorTitle = t('reports.export.failed');

  async function exportQueue() {
    hideErrorNotification(errorTitle);
    const fileName = t('reports.export.fileName', { date: getCaracasDate(Date.now()) });
    const { file, rowCount } = await fetchCsvFile(backend, filters, fileName);
    notifications.show({ message: t('reports.export.done', buildCountValues(rowCount)) });
    return file;
  }

  return (
    <DownloadTrigger
      data={exportQueue}
      onError={(error) => showErrorNotification(errorTitle, error)}
    >
      {({ download, loading }) => (
        <Button
          variant="default"
          leftSection={<IoDownloadOutline size={18} />}
          loading={loading}
          onClick={download}
        >
          {t('reports.export.label')}
        </Button>
      )}
    </DownloadTrigger>
  );
}
