import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useSaveState } from '../../../context/StoreContext';
import { useQueuedItems, useWriteQueue } from '../../../context/UserContext';
import { useAction } from '../../../hooks/useAction';
import { useUnsentReports } from '../../../hooks/useUnsentReports';
import { buildResolutionWrite } from '../../../offline/writes/reportWrites';
import { reportFormsStore, upsertReportForm } from '../../../stores/reportFormsStore';
import { buildFollowUpValues } from '../reportFormValues';

/**
 * The owner's answer to "¿Se resolvió?", including one that is still queued. `answer.run(false)`
 * also opens the follow-up form, filled in from `report`.
 */
export function useResolution(report) {
  const navigation = useNavigation();
  const writeQueue = useWriteQueue();
  const saveForms = useSaveState(reportFormsStore);
  const unsentFollowUp = useUnsentReports().find(
    ({ values }) => values.followUpOf?.id === report.id,
  );
  const queuedAnswers = useQueuedItems(
    ({ kind, groupId }) => kind === 'reportResolution' && groupId === report.id,
  );
  const pendingAnswer = queuedAnswers.filter(({ refusal }) => !refusal).at(-1);

  const answer = useAction(async (isFixed) => {
    await writeQueue.enqueueWrites([buildResolutionWrite(report.id, isFixed)]);
    if (isFixed) return;
    const reportId = randomUUID();
    await saveForms((state) => ({
      ...upsertReportForm(state, reportId, buildFollowUpValues(report)),
      openReportId: reportId,
    }));
    navigation.navigate('NewReport', { reportId });
  });

  return {
    isFixed: pendingAnswer?.payload.isFixed ?? report.isFixed,
    refusedAnswers: queuedAnswers.filter(({ refusal }) => refusal),
    unsentFollowUp,
    answer,
  };
}
