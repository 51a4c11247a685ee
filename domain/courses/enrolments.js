import { z } from 'zod';
import { paymentRequestSchema } from '../payments/index.js';
import { idSchema, mediaUrlSchema } from '../schemas/index.js';

export const CERTIFICATE_MEDIA_AREA = 'certificates';

/** One ID per user and course makes a second enrolment impossible. The security rules repeat it. */
export function getEnrolmentId(userId, courseId) {
  return `${userId}_${courseId}`;
}

export const enrolInCourseSchema = z.object({ courseId: idSchema });

export const purchaseCourseSchema = paymentRequestSchema.extend({ courseId: idSchema });

export const completeLessonSchema = z.object({ courseId: idSchema, lessonId: idSchema });

export const saveCertificateUrlSchema = z.object({
  courseId: idSchema,
  certificateUrl: mediaUrlSchema,
});
