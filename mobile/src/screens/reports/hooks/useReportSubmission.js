import { reportSchema } from '@mapire/domain/reports';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersistedStore, useSaveState } from '../../../context/StoreContext';
import { useShowToast } from '../../../context/ToastContext';
import { useWriteQueue } from '../../../context/UserContext';
import { useAction } from '../../../hooks/useAction';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { buildReportWrites } from '../../../offline/writes/reportWrites';
import {
  findReportForm,
  removeReportForm,
  reportFormsStore,
} from '../../../stores/reportFormsStore';

function selectLastLocation({ lastLocation }, { mode, parishId, address, lat }) {
  if (mode !== 'own' || !parishId) return lastLocation;
  return { parishId, address: lat === null ? address : null };
}

/**
 * An action that validates the form, moves it to the write queue and opens the confirmation. With
 * `hasDuplicate` it opens `duplicateSheet` instead, unless it runs with `isDuplicateAccepted`.
 * `queuedAt` is set for a report that was taken out of the queue to be edited.
 */
export function useReportSubmission({ form, reportId, gps, queuedAt, hasDuplicate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeQueue = useWriteQueue();
  const store = usePersistedStore(reportFormsStore);
  const saveForms = useSaveState(reportFormsStore);
  const showToast = useShowToast();
  const duplicateSheet = useDisclosure();
  const [formAtOpening] = useState(() => findReportForm(store.getState(), reportId));

  async function enqueueReport(content, capturedAt) {
    const { photoNames, followUpOf } = form.getValues();
    await writeQueue.enqueueWrites(
      buildReportWrites(reportId, content, { photoNames, followUpOf, capturedAt }),
    );
    await saveForms((state) => ({
      ...removeReportForm(state, reportId),
      openReportId: null,
      lastLocation: selectLastLocation(state, content),
    }));
  }

  const handleLeave = useEffectEvent(() => {
    const savedForm = findReportForm(store.getState(), reportId);
    if (!savedForm) return;
    const announceDraft = () => showToast({ message: t('reportForm.keptAsDraft') });
    const isUnchanged = JSON.stringify(savedForm.values) === JSON.stringify(formAtOpening?.values);
    // Opening a queued report without changing it must not stop it from being sent.
    if (queuedAt && isUnchanged)
      enqueueReport(reportSchema.parse(savedForm.values), queuedAt).catch(announceDraft);
    else announceDraft();
  });

  useEffect(() => navigation.addListener('beforeRemove', () => handleLeave()), [navigation]);

  const submission = useAction(async ({ isDuplicateAccepted = false } = {}) => {
    if (form.getValues('category') === 'metro') gps.clearPosition();
    await gps.waitForPosition();
    // The user can leave during that wait, and has then been told that the form is a draft.
    if (!navigation.isFocused()) return;
    await form.handleSubmit(async (content) => {
      if (hasDuplicate && !isDuplicateAccepted) {
        duplicateSheet.open();
        return;
      }
      await enqueueReport(content, Date.now());
      navigation.replace('ReportConfirmation', { reportId });
    })();
  });

  return { ...submission, duplicateSheet };
}
