import { sumLessonDurations } from '@mapire/domain/courses';
import { formatDuration } from '@mapire/domain/media';

/** "8 lecciones · 1 h 20 min" */
export function formatCourseSummary(t, { lessons }) {
  return t('courses.summary', {
    count: lessons.length,
    duration: formatDuration(sumLessonDurations(lessons)),
  });
}
