import { translateRefusal } from '@mapire/domain/errors';
import { convertUsdToVes, formatRate, formatUsd } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PaymentRequestStatus } from '../../../components/payment/PaymentRequestStatus';
import { PaymentSheet } from '../../../components/payment/PaymentSheet';
import { PaymentUnavailableBanner } from '../../../components/payment/PaymentUnavailableBanner';
import { QueryContent } from '../../../components/QueryContent';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SkeletonCards } from '../../../components/Skeleton';
import { SummaryRow } from '../../../components/SummaryRow';
import { useIsOffline } from '../../../context/NetworkContext';
import { useRate } from '../../../hooks/useRate';
import { formatCourseSummary } from '../courseLabels';
import { CourseCard } from './CourseCard';
import { CoursePriceRow } from './CoursePrice';
import { FreeEnrolmentAction } from './EnrolmentActions';

const BENEFITS = [
  { id: 'lessons', icon: 'play-circle', tone: 'primary' },
  { id: 'certificate', icon: 'ribbon', tone: 'warning' },
];

function PurchaseSummary({ course, rateQuery }) {
  const { t } = useTranslation();
  return (
    <>
      <CourseCard course={course} />
      <Section title={t('courses.checkout.includes')}>
        <RowGroup>
          {BENEFITS.map(({ id, icon, tone }) => (
            <ListRow
              key={id}
              icon={icon}
              tone={tone}
              title={t(`courses.checkout.benefits.${id}.title`)}
              subtitle={t(`courses.checkout.benefits.${id}.subtitle`)}
            />
          ))}
        </RowGroup>
      </Section>
      <QueryContent query={rateQuery} skeleton={<SkeletonCards count={1} />} isCompact>
        {(rate) => (
          <Card>
            <SummaryRow
              label={t('courses.checkout.price')}
              value={formatUsd(course.priceUsdCents)}
            />
            {rate && (
              <SummaryRow label={t('courses.checkout.rate')} value={formatRate(rate.usdToVes)} />
            )}
          </Card>
        )}
      </QueryContent>
    </>
  );
}

// A decline that arrives after the request has returned is known only from the payment.
function LastAttemptStatus({ request, payment }) {
  const { t } = useTranslation();
  if (request.error || request.isUnconfirmed) return <PaymentRequestStatus request={request} />;
  if (payment?.status !== 'declined') return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={t('courses.checkout.lastAttemptDeclined')}
      message={translateRefusal(t, { reason: payment.declineReason })}
    />
  );
}

/** The screen with the summary and the payment sheet. `payment` is the latest attempt, if any. */
export function CheckoutForm({ header, course, payment, request, sheet }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const rateQuery = useRate();
  const { usdToVes } = rateQuery;

  const paymentFooter = (
    <>
      <CoursePriceRow label={t('payments.total')} course={course} usdToVes={usdToVes} />
      <Button
        label={t('courses.checkout.continue')}
        isBusy={request.isSending && !request.isUnconfirmed}
        isDisabled={!usdToVes || isOffline || request.isUnconfirmed}
        onPress={sheet.open}
      />
    </>
  );

  return (
    <Screen
      header={header}
      // Staff can make the course free while this screen is open.
      footer={course.isFree ? <FreeEnrolmentAction course={course} /> : paymentFooter}
      offlineMessage={t('payments.offline')}
    >
      <ScrollContent>
        <PaymentUnavailableBanner />
        {!sheet.isOpen && <LastAttemptStatus request={request} payment={payment} />}
        <PurchaseSummary course={course} rateQuery={rateQuery} />
      </ScrollContent>
      {usdToVes && !course.isFree && (
        <PaymentSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title={t('courses.checkout.sheetTitle')}
          amountUsdCents={course.priceUsdCents}
          amountVesCents={convertUsdToVes(course.priceUsdCents, usdToVes)}
          request={request}
          onConfirm={(paymentChoice) => request.send({ courseId: course.id, paymentChoice })}
        >
          <RowGroup>
            <ListRow icon="school" title={course.title} subtitle={formatCourseSummary(t, course)} />
          </RowGroup>
        </PaymentSheet>
      )}
    </Screen>
  );
}
