import { useDependencies } from '../../../context/DependenciesContext';
import { useWriteQueue } from '../../../context/UserContext';
import { useAction } from '../../../hooks/useAction';
import { buildLessonCompletionWrite } from '../../../offline/writes/courseWrites';

/** An action whose `run(lessonId)` queues the completion of that lesson. */
export function useLessonCompletion(courseId) {
  const { haptics } = useDependencies().device;
  const writeQueue = useWriteQueue();
  return useAction(async (lessonId) => {
    await writeQueue.enqueueWrites([buildLessonCompletionWrite(courseId, lessonId)]);
    haptics.playSuccessFeedback();
  });
}
