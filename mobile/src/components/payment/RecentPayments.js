import { formatDateTime } from '@mapire/domain/formats';
import { formatVes } from '@mapire/domain/money';
import { formatAccountNumber, getServicePaymentStage } from '@mapire/domain/payments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { defineRecentPaymentsQuery } from '../../api/servicePayments';
import { useUserId } from '../../context/UserContext';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { ICONS_BY_STAGE } from './paymentStages';

function PaymentRow({ payment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const stage = getServicePaymentStage(payment);
  return (
    <ListRow
      title={formatAccountNumber(payment.kind, payment.details.accountNumber)}
      subtitle={formatDateTime(payment.createdAt, now)}
      trailing={
        <View style={styles.outcome}>
          <AppText weight="semibold" isNumeric>
            {formatVes(payment.amountVesCents)}
          </AppText>
          <AppText variant="caption" weight="semibold" color={ICONS_BY_STAGE[stage].tone}>
            {t(`payments.stages.${stage}`)}
          </AppText>
        </View>
      }
      onPress={() => navigation.navigate('PaymentReceipt', { paymentId: payment.id })}
    />
  );
}

/**
 * The user's latest payments of `kind` to `providerIds`. The wallet lists a card payment only once
 * it is approved, so this is the way back to the receipt of one that is pending or declined.
 */
export function RecentPayments({ title, kind, providerIds }) {
  const payments = useLiveQuery(defineRecentPaymentsQuery(useUserId(), kind, providerIds)).data;
  if (!payments?.length) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  outcome: { marginLeft: 'auto', alignItems: 'flex-end' },
});
