import { calculateCourseProgress, getEnrolmentId } from '@mapire/domain/courses';
import {
  COURSE_LISTS_QUERY_KEY,
  defineCourseQuery,
  defineEnrolmentQuery,
  ENROLMENT_LISTS_QUERY_KEY,
} from '../../../api/courses';
import { useQueuedItems, useUserId } from '../../../context/UserContext';
import { useListedDocument } from '../../../hooks/useListedDocument';

/** Returns the query of a course. `data` is null when the user cannot see it. */
export function useCourse(courseId) {
  return useListedDocument(defineCourseQuery(courseId), COURSE_LISTS_QUERY_KEY, courseId);
}

/** Returns the query of the user's enrolment. `data` is null when there is none. */
export function useEnrolment(courseId) {
  const userId = useUserId();
  return useListedDocument(
    defineEnrolmentQuery(userId, courseId),
    ENROLMENT_LISTS_QUERY_KEY,
    getEnrolmentId(userId, courseId),
  );
}

/**
 * Returns `calculateCourseProgress` with the completions that wait in the write queue counted in.
 * `isSending` is true while there are any.
 */
export function useCourseProgress(course, enrolment) {
  const queuedLessonIds = useQueuedItems(
    ({ kind, groupId, refusal }) =>
      kind === 'lessonCompletion' && groupId === course.id && !refusal,
  ).map(({ payload }) => payload.lessonId);
  const completedLessonIds = [...enrolment.completedLessonIds, ...queuedLessonIds];
  return {
    ...calculateCourseProgress(course.lessons, completedLessonIds),
    completedLessonIds,
    isSending: queuedLessonIds.length > 0,
  };
}
