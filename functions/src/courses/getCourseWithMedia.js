import { readDocument } from '@mapire/domain/documents';
import { getCourseRef, getCourseVideosRef } from './courseDocuments.js';

/** Reads the course `input.courseId`, which can be null, and the URLs of its cover and videos. */
export async function getCourseWithMedia(transaction, context) {
  const { courseId } = context.input;
  const snapshots = await transaction.getAll(
    getCourseRef(context, courseId),
    getCourseVideosRef(context, courseId),
  );
  const [course, videos] = snapshots.map(readDocument);
  const mediaUrls = course ? [course.coverUrl, ...Object.values(videos.urlsByLessonId)] : [];
  return { course, mediaUrls };
}
