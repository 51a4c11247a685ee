import { useQueuedItems, useWriteQueue } from '../../../context/UserContext';
import { useAction } from '../../../hooks/useAction';
import { useUnsentReports } from '../../../hooks/useUnsentReports';
import { buildResolutionWrite } from '../../../offline/writes/reportWrites';
import { buildFollowUpValues } from '../reportFormValues';
import { useOpenFilledForm } from './useOpenFilledForm';

/**
 * The owner's answer to "¿Se resolvió?", including one that is still queued. `answer.run(false)`
 * also opens the follow-up form, filled in from `report`.
 */
export function useResolution(report) {
  const writeQueue = useWriteQueue();
  const openFilledForm = useOpenFilledForm();
  const unsentFollowUp = useUnsentReports().find(
    ({ values }) => values.followUpOf?.id === report.id,
  );
  const queuedAnswers = useQueuedItems(
    ({ kind, groupId }) => kind === 'reportResolution' && groupId === report.id,
  );
  const pendingAnswer = queuedAnswers.filter(({ refusal }) => !refusal).at(-1);

  const answer = useAction(async (isFixed) => {
    await writeQueue.enqueueWrites([buildResolutionWrite(report.id, isFixed)]);
    if (!isFixed) await openFilledForm(buildFollowUpValues(report));
  });

  return {
    isFixed: pendingAnswer?.payload.isFixed ?? report.isFixed,
    refusedAnswers: queuedAnswers.filter(({ refusal }) => refusal),
    unsentFollowUp,
    answer,
  };
}
