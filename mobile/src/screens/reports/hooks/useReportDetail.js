import { useQueryClient } from '@tanstack/react-query';
import { OUTAGE_SUMMARIES_QUERY_KEY } from '../../../api/outages';
import {
  defineReportEventsQuery,
  defineReportQuery,
  REPORT_LISTS_QUERY_KEY,
} from '../../../api/reports';
import { useUserId } from '../../../context/UserContext';
import { useListedDocument } from '../../../hooks/useListedDocument';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

/** Returns the live queries of a report and its events. The report's `data` is null when not found. */
export function useReportDetail(reportId) {
  const queryClient = useQueryClient();
  const query = useListedDocument(defineReportQuery(reportId), REPORT_LISTS_QUERY_KEY, reportId);
  const eventsQuery = usePagedQuery(defineReportEventsQuery(useUserId(), reportId));
  const isDraft = query.data?.status === 'draft';

  return {
    reportQuery: isDraft ? { ...query, data: null } : query,
    eventsQuery,
    refreshDetail: () =>
      Promise.all([
        query.refetch(),
        queryClient.invalidateQueries({ queryKey: OUTAGE_SUMMARIES_QUERY_KEY }),
      ]),
  };
}
