import { getParish } from '@mapire/domain/areas';
import { formatInteger } from '@mapire/domain/formats';
import { getOutageId } from '@mapire/domain/outages';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchOutageSummary, OUTAGE_SUMMARIES_QUERY_KEY } from '../../../api/outages';
import { Banner } from '../../../components/Banner';
import { OutageNoticeCard } from '../../../components/reports/OutageNoticeCard';
import { useDependencies } from '../../../context/DependenciesContext';

/**
 * The count and the notice of the outage that `report`, an open report or a form's values, belongs
 * to. They only add context, so nothing is shown while they load or when the request fails.
 */
export function OutageSummary({ report }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const outageId = getOutageId(report);
  const { data: summary } = useQuery({
    queryKey: [...OUTAGE_SUMMARIES_QUERY_KEY, outageId, report.id],
    queryFn: () => fetchOutageSummary(backend, outageId),
    enabled: outageId !== null,
    // A kept summary would present last week's outage as today's.
    gcTime: 0,
    meta: { isPersisted: false },
  });
  if (!summary) return null;

  const { reportCount, notice } = summary;
  return (
    <>
      {reportCount !== null && (
        <Banner
          icon="people"
          title={
            report.isOpen
              ? t('outages.otherCount', { reportCount: formatInteger(reportCount - 1) })
              : t('outages.count', { reportCount: formatInteger(reportCount) })
          }
          message={t('outages.countArea', { parish: getParish(report.parishId).name })}
        />
      )}
      {notice && <OutageNoticeCard notice={notice} />}
    </>
  );
}
