import { formatDateTime, formatInteger } from '@mapire/domain/formats';
import { formatReportArea, wasSentLate } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { IconText } from '../../../../components/IconText';
import { PhotoStrip } from '../../../../components/PhotoStrip';
import { RefusedItemBanner } from '../../../../components/RefusedItemBanner';
import { useDependencies } from '../../../../context/DependenciesContext';
import { useQueuedItems } from '../../../../context/UserContext';
import { useNow } from '../../../../hooks/useNow';

function ReportPhotos({ report }) {
  const { t } = useTranslation();
  const { files } = useDependencies().device;
  const queuedPhotos = useQueuedItems(
    ({ kind, groupId, mediaUrl }) =>
      kind === 'reportPhoto' && groupId === report.id && !report.photoUrls.includes(mediaUrl),
  );
  const refusedPhotos = queuedPhotos.filter(({ refusal }) => refusal);
  const pendingCount = queuedPhotos.length - refusedPhotos.length;
  const uris = [
    ...report.photoUrls,
    ...queuedPhotos.map(({ file }) => files.getFileUri(file.name)),
  ].filter(Boolean);

  return (
    <>
      {uris.length > 0 && <PhotoStrip uris={uris} />}
      {pendingCount > 0 && (
        <IconText icon="cloud-upload-outline">
          {t('reports.detail.pendingPhotos', { count: pendingCount })}
        </IconText>
      )}
      {refusedPhotos.map((item) => (
        <RefusedItemBanner key={item.id} item={item} title={t('reports.detail.photoRefused')} />
      ))}
    </>
  );
}

export function ReportSummary({ report }) {
  const { t } = useTranslation();
  const now = useNow();
  const { mode, affectedName, communityName, affectedCount } = report;

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('reports.detail.summaryTitle')}
      </AppText>
      <AppText selectable>{report.description}</AppText>
      <ReportPhotos report={report} />
      {mode === 'third_party' && (
        <IconText icon="person-outline">
          {t('reports.detail.thirdParty', { affectedName })}
        </IconText>
      )}
      {mode === 'collective' && (
        <IconText icon="people-outline">
          {t('reports.detail.collective', {
            communityName,
            affectedCount: formatInteger(affectedCount),
          })}
        </IconText>
      )}
      <IconText icon="location-outline">
        {[report.address, formatReportArea(report)].filter(Boolean).join(' · ')}
      </IconText>
      {report.lat !== null && (
        <IconText icon="locate-outline">{t('reports.detail.gpsLocation')}</IconText>
      )}
      {wasSentLate(report) && (
        <IconText icon="time-outline">
          {t('reports.detail.capturedAt', { dateTime: formatDateTime(report.capturedAt, now) })}
        </IconText>
      )}
    </Card>
  );
}
