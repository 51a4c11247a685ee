import { getEnrolmentId } from '@mapire/domain/courses';
import { collection, doc, documentId, limit, orderBy, query, where } from 'firebase/firestore';
import { callFunction } from './backend';
import { buildPageQuery } from './firestore';

// A row costs up to three reads: its course, its enrolment and the rule's session check.
const PAGE_SIZE = 10;

export const COURSE_LISTS_QUERY_KEY = ['courses', 'list'];
export const ENROLMENT_LISTS_QUERY_KEY = ['enrolments', 'list'];

/** `filter` is "all", "free" or "paid". */
export function defineCourseListQuery(filter) {
  return {
    queryKey: [...COURSE_LISTS_QUERY_KEY, filter],
    pageSize: PAGE_SIZE,
    buildSource: (db) =>
      query(
        collection(db, 'courses'),
        where('status', '==', 'published'),
        ...(filter === 'all' ? [] : [where('isFree', '==', filter === 'free')]),
        orderBy('publishedAt', 'desc'),
        orderBy(documentId(), 'desc'),
      ),
    getCursor: (course) => [new Date(course.publishedAt), course.id],
  };
}

export function defineCourseQuery(courseId) {
  return {
    queryKey: ['courses', 'detail', courseId],
    buildSource: (db) => doc(db, 'courses', courseId),
  };
}

/** The security rules allow it only after enrolment. */
export function defineCourseVideosQuery(courseId) {
  return {
    queryKey: ['courses', 'videos', courseId],
    buildSource: (db) => doc(db, 'courses', courseId, 'private', 'videos'),
  };
}

/** `filter` is "all", "active" or "completed". The enrolment with the latest activity is first. */
export function defineEnrolmentListQuery(userId, filter) {
  return {
    queryKey: [...ENROLMENT_LISTS_QUERY_KEY, filter],
    pageSize: PAGE_SIZE,
    buildSource: (db) =>
      query(
        collection(db, 'enrolments'),
        where('userId', '==', userId),
        ...(filter === 'all' ? [] : [where('status', '==', filter)]),
        orderBy('updatedAt', 'desc'),
        orderBy(documentId(), 'desc'),
      ),
    getCursor: (enrolment) => [new Date(enrolment.updatedAt), enrolment.id],
  };
}

export function defineLatestActiveEnrolmentQuery(userId) {
  return {
    queryKey: [...ENROLMENT_LISTS_QUERY_KEY, 'latestActive'],
    buildSource: (db) =>
      buildPageQuery(defineEnrolmentListQuery(userId, 'active').buildSource(db), 1),
  };
}

export function defineEnrolmentQuery(userId, courseId) {
  return {
    queryKey: ['enrolments', 'detail', courseId],
    buildSource: (db) => doc(db, 'enrolments', getEnrolmentId(userId, courseId)),
  };
}

export function defineLatestCoursePaymentQuery(userId, courseId) {
  return {
    queryKey: ['courses', 'latestPayment', courseId],
    isPersisted: false,
    buildSource: (db) =>
      query(
        collection(db, 'payments'),
        where('userId', '==', userId),
        where('details.courseId', '==', courseId),
        orderBy('createdAt', 'desc'),
        limit(1),
      ),
  };
}

export function enrolInCourse(backend, courseId) {
  return callFunction(backend, 'enrolInCourse', { courseId });
}

export function completeLesson(backend, input) {
  return callFunction(backend, 'completeLesson', input);
}

export function saveCertificateUrl(backend, input) {
  return callFunction(backend, 'saveCertificateUrl', input);
}
