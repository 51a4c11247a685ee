import { useDependencies } from '../../../context/DependenciesContext';
import { useWriteQueue } from '../../../context/UserContext';
import { useAction } from '../../../hooks/useAction';
import { buildLessonCompletionWrite } from '../../../offline/writes/courseWrites';

/** An action whose `run(lessonId)` queues the completion of that lesson. */
export function useLessonCompletion(courseId) {
  const { haptics } = useDependencies().device;
  const writeQueue = useWriteQueue();
  return useAction(async (lessonId) => {
    const write = buildLessonCompletionWrite(courseId, lessonId);
    // A refused attempt has the same ID, so the queue would ignore this one.
    await writeQueue.retryItem(write.id);
    await writeQueue.enqueueWrites([write]);
    haptics.playSuccessFeedback();
  });
}
