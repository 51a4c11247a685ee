import { useQueryClient } from '@tanstack/react-query';
import { defineLatestCoursePaymentQuery } from '../../../api/courses';
import { useUserId } from '../../../context/UserContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { usePaymentRequest } from '../../../hooks/usePaymentRequest';

/** Returns the course's payment request. `onAccepted()` follows any reply but a decline. */
export function useCoursePurchase(courseId, onAccepted) {
  const queryClient = useQueryClient();
  const { queryKey } = defineLatestCoursePaymentQuery(useUserId(), courseId);

  // The listener can be behind the reply, or can already have delivered a later status.
  function handleResult({ payment }) {
    const [cachedPayment] = queryClient.getQueryData(queryKey) ?? [];
    const isSettled = cachedPayment?.id === payment.id && cachedPayment.status !== 'pending';
    if (!isSettled) queryClient.setQueryData(queryKey, [payment]);
    if (payment.status !== 'declined') onAccepted?.();
  }

  return usePaymentRequest({
    functionName: 'purchaseCourse',
    scope: courseId,
    onResult: handleResult,
  });
}

/** Returns the user's latest payment for the course, or undefined. */
export function useLatestCoursePayment(courseId) {
  return useLiveQuery(defineLatestCoursePaymentQuery(useUserId(), courseId)).data?.[0];
}
