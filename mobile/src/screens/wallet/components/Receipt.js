import { formatUsd, formatUsdReference, formatVes } from '@mapire/domain/money';
import { getServicePaymentStage } from '@mapire/domain/payments';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card, Divider } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { PendingPaymentBanner } from '../../../components/payment/PendingPaymentBanner';
import { SaveRecipientButton } from '../../../components/payment/SaveRecipientButton';
import { SummaryRow } from '../../../components/SummaryRow';
import { SIZES, SPACING } from '../../../constants/theme';
import { listReceiptRows } from '../listReceiptRows';

const ICONS_BY_STAGE = {
  confirming: { icon: 'hourglass', tone: 'warning' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'error' },
  refunded: { icon: 'alert-circle', tone: 'warning' },
};

function StageNotice({ payment, stage }) {
  const { t } = useTranslation();
  if (stage === 'completed') return null;
  if (stage === 'confirming') return <PendingPaymentBanner paymentId={payment.id} />;
  if (stage === 'declined') {
    return (
      <Banner tone="error" icon="card-outline" message={t(`errors.${payment.declineReason}`)} />
    );
  }
  return (
    <Banner
      tone="success"
      icon="wallet-outline"
      title={t('wallet.receipt.refundTitle', { amount: formatUsd(payment.refundUsdCents) })}
      message={t('wallet.receipt.refundMessage')}
    />
  );
}

export function Receipt({ payment }) {
  const { t } = useTranslation();
  const { kind, details } = payment;
  const stage = getServicePaymentStage(payment);

  return (
    <>
      <View style={[styles.centered, styles.status]}>
        <IconTile {...ICONS_BY_STAGE[stage]} size={SIZES.control + SPACING.xl} />
        <AppText variant="heading" role="heading" aria-live="polite" isCentered>
          {t(`wallet.receipt.stages.${stage}`, { context: kind })}
        </AppText>
      </View>
      <StageNotice payment={payment} stage={stage} />
      <Card>
        <View style={styles.centered}>
          <AppText color="textSecondary" isCentered>
            {payment.title}
          </AppText>
          <AppText variant="display" isCentered>
            {formatVes(payment.amountVesCents)}
          </AppText>
          {stage !== 'refunded' && (
            <AppText color="textSecondary">{formatUsdReference(payment.amountUsdCents)}</AppText>
          )}
        </View>
        <Divider />
        {listReceiptRows(t, payment).map((row) => (
          <SummaryRow key={row.label} {...row} />
        ))}
      </Card>
      {stage === 'completed' && (
        <SaveRecipientButton
          kind={kind}
          providerId={details.providerId}
          accountNumber={details.accountNumber}
          style={styles.centered}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  status: { gap: SPACING.md, paddingTop: SPACING.sm },
});
