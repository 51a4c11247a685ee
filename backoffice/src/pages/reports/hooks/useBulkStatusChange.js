import { useWindowEvent } from '@mantine/hooks';
import { buildReportBatches } from '@mapire/domain/reports';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { callFunction } from '../../../api/backend.js';
import { useDependencies } from '../../../hooks/useDependencies.js';

/**
 * Sends a status change batch by batch. `progress` is null until `startChange`. `resumeChange`
 * continues at the batch that failed, under the same request ID, so nothing changes twice.
 */
export function useBulkStatusChange({ onComplete }) {
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(null);

  async function sendRequests(initialProgress) {
    let current = initialProgress;
    setProgress(current);
    for (const request of initialProgress.pendingRequests) {
      const { changedCount } = await callFunction(backend, 'updateReportStatuses', request);
      current = {
        ...current,
        pendingRequests: current.pendingRequests.slice(1),
        processedCount: current.processedCount + request.reportIds.length,
        changedCount: current.changedCount + changedCount,
      };
      setProgress(current);
    }
  }

  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: sendRequests,
    networkMode: 'always',
    onSuccess: () => onComplete?.(),
    onSettled() {
      queryClient.invalidateQueries();
    },
  });

  useWindowEvent('beforeunload', (event) => {
    if (isPending) event.preventDefault();
  });

  function startChange(reports, { status, note }) {
    const pendingRequests = buildReportBatches(reports).map((reportIds) => ({
      requestId: crypto.randomUUID(),
      reportIds,
      status,
      note,
    }));
    mutate({
      status,
      pendingRequests,
      totalCount: reports.length,
      processedCount: 0,
      changedCount: 0,
    });
  }

  return {
    progress,
    isPending,
    isSuccess,
    error,
    startChange,
    resumeChange: () => mutate(progress),
  };
}
