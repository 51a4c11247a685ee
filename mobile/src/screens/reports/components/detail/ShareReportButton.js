import { formatShortReportArea, getProblem, REPORT_STATUSES } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/IconButton';
import { useDependencies } from '../../../../context/DependenciesContext';

export function ShareReportButton({ report }) {
  const { t } = useTranslation();
  const { device, reportError } = useDependencies();

  function shareReport() {
    const text = t('reports.detail.shareText', {
      problem: getProblem(report).label,
      area: formatShortReportArea(report),
      number: report.number,
      status: REPORT_STATUSES[report.status].label,
    });
    device.sharing.shareText(text).catch(reportError);
  }

  return (
    <IconButton
      icon="share-social-outline"
      label={t('reports.detail.share')}
      onPress={shareReport}
    />
  );
}
