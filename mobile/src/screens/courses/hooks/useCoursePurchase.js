import { defineLatestCoursePaymentQuery } from '../../../api/courses';
import { useUserId } from '../../../context/UserContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { usePaymentRequest } from '../../../hooks/usePaymentRequest';

export function useCoursePurchase(courseId, onResult) {
  return usePaymentRequest({ functionName: 'purchaseCourse', scope: courseId, onResult });
}

/** Returns the user's latest payment for the course, or undefined. */
export function useLatestCoursePayment(courseId) {
  return useLiveQuery(defineLatestCoursePaymentQuery(useUserId(), courseId)).data?.[0];
}
