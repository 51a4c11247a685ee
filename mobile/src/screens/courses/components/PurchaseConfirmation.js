import { formatRate, formatUsd, formatVes } from '@mapire/domain/money';
import { formatCardName } from '@mapire/domain/payments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SummaryRow } from '../../../components/SummaryRow';
import { SPACING } from '../../../constants/theme';

function PaymentFacts({ payment }) {
  const { t } = useTranslation();
  const { card, amountVesCents, amountUsdCents, rateUsed, providerRef } = payment;
  return (
    <Card style={styles.facts}>
      <SummaryRow
        label={t('courses.checkout.paidWith')}
        value={card ? formatCardName(card) : t('payments.method.wallet')}
      />
      <SummaryRow label={t('courses.checkout.rate')} value={formatRate(rateUsed)} />
      {providerRef && <SummaryRow label={t('courses.checkout.reference')} value={providerRef} />}
      <Divider />
      <SummaryRow
        isTotal
        label={t('courses.checkout.paid')}
        value={card ? formatVes(amountVesCents) : formatUsd(amountUsdCents)}
      />
    </Card>
  );
}

export function PurchaseConfirmation({ header, course, payment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startCourse = () =>
    navigation.replace('Lesson', { courseId: course.id, lessonId: course.lessons[0].id });

  return (
    <Screen
      header={header}
      footer={<Button icon="play" label={t('courses.start')} onPress={startCourse} />}
    >
      <ScrollContent>
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t('courses.checkout.approvedTitle')}
          message={t('courses.checkout.approvedMessage', { title: course.title })}
        >
          {payment?.status === 'approved' && <PaymentFacts payment={payment} />}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { alignSelf: 'stretch', marginTop: SPACING.lg, marginHorizontal: -SPACING.lg },
});
