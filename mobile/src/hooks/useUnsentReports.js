import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useStoreValue } from '../context/StoreContext';
import { useQueuedItems } from '../context/UserContext';
import { reportFormsStore } from '../stores/reportFormsStore';

function getQueuedStage({ refusal, isDispatched }) {
  if (refusal) return 'refused';
  return isDispatched ? 'confirming' : 'queued';
}

function describeQueuedReport(item) {
  const { content, photoNames, followUpOf, capturedAt } = item.payload;
  return {
    id: item.id,
    stage: getQueuedStage(item),
    values: { ...content, photoNames, followUpOf },
    savedAt: capturedAt,
    refusal: item.refusal,
  };
}

function describeUnfinishedForm({ reportId, values, updatedAt }) {
  return { id: reportId, stage: 'unfinished', values, savedAt: updatedAt };
}

/**
 * Returns the reports that exist only on this phone, newest first, as `{ id, stage, values,
 * savedAt, refusal }`. `stage` is "unfinished", "queued", "confirming" or "refused". A report that
 * is already in `sentReports` is left out.
 */
export function useUnsentReports(sentReports) {
  const queuedItems = useQueuedItems(({ kind }) => kind === 'report');
  // The open form changes on every keystroke; leaving it out spares the screens behind it.
  const forms = useStoreValue(
    reportFormsStore,
    useShallow((state) => state.forms.filter(({ reportId }) => reportId !== state.openReportId)),
  );

  return useMemo(() => {
    const unqueuedForms = forms.filter(
      ({ reportId }) => !queuedItems.some(({ id }) => id === reportId),
    );
    return [...queuedItems.map(describeQueuedReport), ...unqueuedForms.map(describeUnfinishedForm)]
      .filter((unsent) => !sentReports?.some(({ id }) => id === unsent.id))
      .sort((first, second) => second.savedAt - first.savedAt);
  }, [forms, queuedItems, sentReports]);
}
