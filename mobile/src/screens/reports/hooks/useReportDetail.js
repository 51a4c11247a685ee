import { getRefusal } from '@mapire/domain/errors';
import { useQueryClient } from '@tanstack/react-query';
import { OUTAGE_SUMMARIES_QUERY_KEY } from '../../../api/outages';
import {
  defineReportEventsQuery,
  defineReportQuery,
  REPORT_LISTS_QUERY_KEY,
} from '../../../api/reports';
import { useUserId } from '../../../context/UserContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { listCachedItems } from '../../../hooks/usePagedQuery';

/** Returns the live queries of a report and its events. The report's `data` is null when not found. */
export function useReportDetail(reportId) {
  const queryClient = useQueryClient();
  const detailQuery = useLiveQuery(defineReportQuery(reportId));
  const eventsQuery = useLiveQuery(defineReportEventsQuery(useUserId(), reportId));

  // Offline, a list can hold a newer copy than the detail, or the only one.
  const listedCopies = listCachedItems(queryClient, REPORT_LISTS_QUERY_KEY).filter(
    ({ id }) => id === reportId,
  );
  const [newestCopy] = [detailQuery.data, ...listedCopies]
    .filter((copy) => copy?.number)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  const hasServerAnswered = detailQuery.data !== undefined || getRefusal(detailQuery.error);

  return {
    reportQuery: { ...detailQuery, data: newestCopy ?? (hasServerAnswered ? null : undefined) },
    eventsQuery,
    refreshDetail: () =>
      Promise.all([
        detailQuery.refetch(),
        queryClient.invalidateQueries({ queryKey: OUTAGE_SUMMARIES_QUERY_KEY }),
      ]),
  };
}
