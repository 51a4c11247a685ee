import { notifications } from '@mantine/notifications';
import { getRefusal } from '@mapire/domain/errors';
import { REPORT_STATUSES } from '@mapire/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../../hooks/useCallable.js';

/** Sends the values of `reportResponseSchema` for one report: a status change or a note. */
export function useReportResponse(report, { onSent }) {
  const { t } = useTranslation();
  // The status that the operator is deciding on. It does not follow the live report, so a change
  // that someone else makes meanwhile is refused by the server instead of being built upon.
  const [expectedStatus, setExpectedStatus] = useState(report.status);

  function confirmSent(message) {
    onSent();
    notifications.show({ message });
  }

  function updateExpectedStatus(error) {
    const currentStatus = getRefusal(error)?.currentStatus;
    if (currentStatus) setExpectedStatus(currentStatus);
  }

  const errorTitle = t('reports.response.failed', { number: report.number });
  const statusUpdate = useCallable('updateReportStatus', {
    onSuccess(_result, { status }) {
      setExpectedStatus(status);
      confirmSent(
        t('reports.response.statusSaved', {
          number: report.number,
          status: REPORT_STATUSES[status].label,
        }),
      );
    },
    errorTitle,
  });
  const noteCreation = useCallable('addReportNote', {
    onSuccess: () => confirmSent(t('reports.response.noteSent', { number: report.number })),
    errorTitle,
  });

  function sendResponse({ status, note }) {
    statusUpdate.reset();
    noteCreation.reset();
    const options = { onError: updateExpectedStatus };
    if (status) statusUpdate.mutate({ reportId: report.id, expectedStatus, status, note }, options);
    else noteCreation.mutate({ reportId: report.id, note }, options);
  }

  return {
    expectedStatus,
    sendResponse,
    isPending: statusUpdate.isPending || noteCreation.isPending,
    error: statusUpdate.error ?? noteCreation.error,
  };
}
