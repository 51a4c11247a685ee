import { useEffect, useState } from 'react';
import { defineReportQuery } from '../../../api/reports';
import { useIsOffline } from '../../../context/NetworkContext';
import { useQueuedItems } from '../../../context/UserContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';

// A link can be up and pass no traffic. After this long the user is told that it is safe to leave.
const SENDING_TIMEOUT_MS = 6000;

/**
 * Follows a report through the write queue. `stage` is "sending", "queued", "refused" or "sent".
 * Until it is sent, `report` holds only the queued content.
 */
export function useDeliveryStatus(reportId) {
  const isOffline = useIsOffline();
  const [queuedItem] = useQueuedItems(({ id }) => id === reportId);
  // The queue caches the numbered report, so no listener is needed.
  const { data: report } = useLiveQuery(defineReportQuery(reportId), { isEnabled: false });
  // The item leaves the queue before the cache announces the numbered report.
  const [content] = useState(queuedItem?.payload.content);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), SENDING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (report?.number) return { stage: 'sent', report };
  if (queuedItem?.refusal)
    return { stage: 'refused', report: content, refusal: queuedItem.refusal };
  return { stage: isOffline || hasTimedOut ? 'queued' : 'sending', report: content };
}
