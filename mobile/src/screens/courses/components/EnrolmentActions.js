import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { defineEnrolmentQuery, enrolInCourse } from '../../../api/courses';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useDependencies } from '../../../context/DependenciesContext';
import { useShowToast } from '../../../context/ToastContext';
import { useUserId } from '../../../context/UserContext';
import { useAction } from '../../../hooks/useAction';
import { useRate } from '../../../hooks/useRate';
import { useLatestCoursePayment } from '../hooks/useCoursePurchase';
import { CoursePriceRow } from './CoursePrice';

export function FreeEnrolmentAction({ course }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { queryKey } = defineEnrolmentQuery(useUserId(), course.id);
  const action = useAction(async () => {
    queryClient.setQueryData(queryKey, await enrolInCourse(backend, course.id));
    showToast({ message: t('courses.enrolled') });
  });

  return (
    <>
      <ErrorBanner error={action.error} />
      <Button label={t('courses.enrol')} isBusy={action.isPending} onPress={action.run} />
    </>
  );
}

export function PaidEnrolmentAction({ course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { usdToVes } = useRate();
  const isPaymentPending = useLatestCoursePayment(course.id)?.status === 'pending';
  return (
    <>
      <CoursePriceRow label={t('courses.singlePayment')} course={course} usdToVes={usdToVes} />
      <Button
        variant={isPaymentPending ? 'secondary' : 'primary'}
        label={t(isPaymentPending ? 'courses.viewPendingPayment' : 'courses.purchase')}
        onPress={() => navigation.navigate('CourseCheckout', { courseId: course.id })}
      />
    </>
  );
}
