import { sumLessonDurations } from '@mapire/domain/courses';
import { formatDuration } from '@mapire/domain/media';
import { formatUsd } from '@mapire/domain/money';

/** "8 lecciones · 1 h 20 min" */
export function formatLessonSummary(t, lessons) {
  return t('content.courses.summary', {
    count: lessons.length,
    duration: formatDuration(sumLessonDurations(lessons)),
  });
}

export function formatCoursePrice(t, priceUsdCents) {
  return priceUsdCents === 0 ? t('content.courses.free') : formatUsd(priceUsdCents);
}
