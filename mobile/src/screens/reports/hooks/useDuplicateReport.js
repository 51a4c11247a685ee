import { getDuplicateFields, isDuplicateReport } from '@mapire/domain/reports';
import { useQueryClient } from '@tanstack/react-query';
import { defineOpenDuplicateQuery, REPORT_LISTS_QUERY_KEY } from '../../../api/reports';
import { useQueuedItems, useUserId } from '../../../context/UserContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { listCachedItems } from '../../../hooks/usePagedQuery';

function listCachedOpenDuplicates(queryClient, values) {
  const copies = listCachedItems(queryClient, REPORT_LISTS_QUERY_KEY).filter((report) =>
    isDuplicateReport(report, values),
  );
  // Lists are saved at different times, and a closed report never reopens.
  return copies.filter(({ id }) => copies.every((copy) => copy.id !== id || copy.isOpen));
}

/**
 * Returns the user's open or queued report of the problem in the form's `values`, or undefined. A
 * queued one has no `number`. Until the server answers, the saved lists decide.
 */
export function useDuplicateReport(reportId, values) {
  const queryClient = useQueryClient();
  const fields = getDuplicateFields(values);
  const { data } = useLiveQuery(defineOpenDuplicateQuery(useUserId(), fields), {
    isEnabled: fields !== null,
  });
  const queuedItems = useQueuedItems(
    ({ kind, payload, refusal }) =>
      kind === 'report' && !refusal && isDuplicateReport(payload.content, values),
  );

  const openReports = data ?? listCachedOpenDuplicates(queryClient, values);
  return [...openReports, ...queuedItems].find(({ id }) => id !== reportId);
}
