import { sumLessonDurations } from '@mapire/domain/courses';
import { formatDuration } from '@mapire/domain/media';
import { formatUsd } from '@mapire/domain/money';

/** "8 lecciones · 1 h 20 min", or only the count until a lesson has a video. */
export function formatLessonSummary(t, lessons) {
  const lessonCount = t('content.courses.lessonCount', { count: lessons.length });
  const durationSeconds = sumLessonDurations(lessons);
  return durationSeconds > 0 ? `${lessonCount} · ${formatDuration(durationSeconds)}` : lessonCount;
}

export function formatCoursePrice(t, priceUsdCents) {
  return priceUsdCents === 0 ? t('content.courses.free') : formatUsd(priceUsdCents);
}
