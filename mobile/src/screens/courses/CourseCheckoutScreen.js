import { buildCourseLink } from '@mapire/domain/courses';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PendingPaymentBanner } from '../../components/payment/PendingPaymentBanner';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMarkReadWhileFocused } from '../../hooks/useMarkReadWhileFocused';
import { CheckoutForm } from './components/CheckoutForm';
import { CourseLoader } from './components/CourseLoader';
import { PurchaseConfirmation } from './components/PurchaseConfirmation';
import { useCoursePurchase, useLatestCoursePayment } from './hooks/useCoursePurchase';

function PendingPurchase({ header, course, payment }) {
  const { t } = useTranslation();
  return (
    <Screen header={header} footer={<PendingPaymentBanner paymentId={payment.id} />}>
      <ScrollContent>
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={t('courses.checkout.pendingTitle')}
          message={t('courses.checkout.pendingMessage', { title: course.title })}
        />
      </ScrollContent>
    </Screen>
  );
}

function Checkout({ header, course, enrolment }) {
  const sheet = useDisclosure();
  const payment = useLatestCoursePayment(course.id);
  const request = useCoursePurchase(course.id, sheet.close);
  const props = { header, course, payment };

  if (enrolment || payment?.status === 'approved') return <PurchaseConfirmation {...props} />;
  // Every payment is pending for a moment, and the sheet must stay open for a possible decline.
  if (payment?.status === 'pending' && !sheet.isOpen) return <PendingPurchase {...props} />;
  return <CheckoutForm {...props} request={request} sheet={sheet} />;
}

export function CourseCheckoutScreen({ route }) {
  const { t } = useTranslation();
  useMarkReadWhileFocused(buildCourseLink(route.params.courseId));
  const header = <ScreenHeader title={t('courses.checkout.title')} />;
  return (
    <CourseLoader courseId={route.params.courseId} header={header}>
      {({ course, enrolment }) => (
        <Checkout header={header} course={course} enrolment={enrolment} />
      )}
    </CourseLoader>
  );
}
