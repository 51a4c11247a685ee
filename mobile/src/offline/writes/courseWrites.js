import { CERTIFICATE_MEDIA_AREA } from '@mapire/domain/courses';
import { completeLesson, defineEnrolmentQuery, saveCertificateUrl } from '../../api/courses';

// The IDs are deterministic, so the queue ignores a write that it already holds.

export function buildLessonCompletionWrite(courseId, lessonId) {
  return {
    id: `lessonCompletion_${courseId}_${lessonId}`,
    kind: 'lessonCompletion',
    groupId: courseId,
    payload: { courseId, lessonId },
  };
}

export function getCertificateWriteId(courseId) {
  return `certificateFile_${courseId}`;
}

export function buildCertificateWrite(courseId, fileName) {
  return {
    id: getCertificateWriteId(courseId),
    kind: 'certificateFile',
    groupId: courseId,
    payload: { courseId },
    file: { name: fileName, contentType: 'application/pdf', area: CERTIFICATE_MEDIA_AREA },
  };
}

export const COURSE_WRITE_HANDLERS = {
  lessonCompletion: async ({ payload }, { backend, userId, queryClient }) => {
    const enrolment = await completeLesson(backend, payload);
    // Keeps the lesson complete on screen between leaving the queue and the next snapshot.
    queryClient.setQueryData(defineEnrolmentQuery(userId, payload.courseId).queryKey, enrolment);
  },
  certificateFile: ({ payload, mediaUrl }, { backend }) =>
    saveCertificateUrl(backend, { ...payload, certificateUrl: mediaUrl }),
};
