import { feedbackSchema } from '@mapire/domain/feedback';
import { useEffect } from 'react';
import { useDependencies } from '../../../context/DependenciesContext';
import { usePersistedStore, useSaveState } from '../../../context/StoreContext';
import { useWriteQueue } from '../../../context/UserContext';
import { useAction } from '../../../hooks/useAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { buildFeedbackWrite } from '../../../offline/writes/profileWrites';
import { feedbackDraftStore } from '../../../stores/feedbackDraftStore';

/** Returns a form that saves itself, and the action that queues it and yields its item's ID. */
export function useFeedbackForm() {
  const { haptics } = useDependencies().device;
  const writeQueue = useWriteQueue();
  const saveDraft = useSaveState(feedbackDraftStore);
  const form = useSchemaForm(feedbackSchema, usePersistedStore(feedbackDraftStore).getState());
  const { subscribe } = form;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe, saveDraft],
  );

  const submission = useAction(async (feedback) => {
    const write = buildFeedbackWrite(feedback);
    await writeQueue.enqueueWrites([write]);
    haptics.playSendFeedback();
    form.reset(feedbackDraftStore.initialState);
    return write.id;
  });

  return { form, submission };
}
