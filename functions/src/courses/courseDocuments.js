import { getEnrolmentId } from '@mapire/domain/courses';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';

export function getCourseRef({ db }, courseId) {
  return db.doc(`courses/${courseId}`);
}

/** The security rules cannot hide a field, so the lessons' URLs have a document of their own. */
export function getCourseVideosRef({ db }, courseId) {
  return db.doc(`courses/${courseId}/private/videos`);
}

export function getEnrolmentRef({ db }, userId, courseId) {
  return db.doc(`enrolments/${getEnrolmentId(userId, courseId)}`);
}

/** Reads the course `input.courseId` and the caller's enrolment in it. Either can be null. */
export async function getCourseAndEnrolment(transaction, context) {
  const { caller, input } = context;
  const enrolmentRef = getEnrolmentRef(context, caller.uid, input.courseId);
  const snapshots = await transaction.getAll(getCourseRef(context, input.courseId), enrolmentRef);
  const [course, enrolment] = snapshots.map(readDocument);
  return { course, enrolment, enrolmentRef };
}

export function requirePublishedCourse(course, courseId) {
  if (course?.status !== 'published')
    throw new RefusalError('course_not_found', `courseId ${courseId} is not published`);
}

/** `paymentId` is null for a free course. */
export function createEnrolment(transaction, context, { userId, courseId, paymentId }) {
  transaction.create(getEnrolmentRef(context, userId, courseId), {
    userId,
    courseId,
    paymentId,
    status: 'active',
    completedLessonIds: [],
    certificate: null,
    certificateUrl: null,
    createdAt: context.now,
    updatedAt: context.now,
  });
}
