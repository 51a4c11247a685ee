export function sumLessonDurations(lessons) {
  return lessons.reduce((sum, { durationSeconds }) => sum + durationSeconds, 0);
}

/**
 * Returns `{ completedCount, pendingLessons, isComplete }`. An ID in `completedLessonIds` whose
 * lesson has left the course does not count.
 */
export function calculateCourseProgress(lessons, completedLessonIds) {
  const pendingLessons = lessons.filter(({ id }) => !completedLessonIds.includes(id));
  return {
    completedCount: lessons.length - pendingLessons.length,
    pendingLessons,
    isComplete: pendingLessons.length === 0,
  };
}

/** Returns the 1-based position of `lessonId` in `lessons`. */
export function getLessonNumber(lessons, lessonId) {
  return lessons.findIndex(({ id }) => id === lessonId) + 1;
}

/** Returns the lesson after `lessonId`; after the last one, the first that was skipped, or null. */
export function findNextLesson(lessons, pendingLessons, lessonId) {
  return (
    lessons[getLessonNumber(lessons, lessonId)] ??
    pendingLessons.find(({ id }) => id !== lessonId) ??
    null
  );
}
