import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/DependenciesContext';
import { useSaveState } from '../context/StoreContext';
import { useShowToast } from '../context/ToastContext';
import { useWriteQueue } from '../context/UserContext';
import { buildDraftDeletionWrite } from '../offline/writes/reportWrites';
import { removeReportForm, reportFormsStore, upsertReportForm } from '../stores/reportFormsStore';

/** Returns the actions for one entry of `useUnsentReports`. */
export function useUnsentReportActions({ id: reportId, stage, values, savedAt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useDependencies().device;
  const writeQueue = useWriteQueue();
  const saveForms = useSaveState(reportFormsStore);
  const showToast = useShowToast();

  const removeForm = () => saveForms((state) => removeReportForm(state, reportId));

  /** Resolves to false, and tells the user, when the report has been sent in the meantime. */
  async function dequeueReport() {
    if (stage === 'unfinished' || (await writeQueue.dequeueItem(reportId))) return true;
    showToast({ message: t('reports.unsent.alreadySent') });
    return false;
  }

  async function editReport() {
    // The form is saved before the item leaves the queue, so a crash in between loses nothing.
    if (!(await saveForms((state) => upsertReportForm(state, reportId, values)))) return;
    if (await dequeueReport()) {
      navigation.navigate('NewReport', {
        reportId,
        queuedAt: stage === 'queued' ? savedAt : undefined,
      });
    } else {
      await removeForm();
    }
  }

  async function discardReport() {
    if (!(await dequeueReport())) return;
    await removeForm();
    await Promise.all(values.photoNames.map((name) => files.deleteFile(name)));
    await writeQueue.enqueueWrites([buildDraftDeletionWrite(reportId)]);
  }

  return { editReport, discardReport, retryReport: () => writeQueue.retryItem(reportId) };
}
