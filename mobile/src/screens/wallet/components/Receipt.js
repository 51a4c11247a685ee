import { formatUsd, formatUsdReference, formatVes } from '@mapire/domain/money';
import { getServicePaymentStage } from '@mapire/domain/payments';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BrandBackground } from '../../../components/BrandBackground';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ICONS_BY_STAGE } from '../../../components/payment/paymentStages';
import { PendingPaymentBanner } from '../../../components/payment/PendingPaymentBanner';
import { SaveRecipientButton } from '../../../components/payment/SaveRecipientButton';
import { SummaryRow } from '../../../components/SummaryRow';
import { BRAND_COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import { listReceiptRows } from '../listReceiptRows';

// Users send screenshots as proof, so only a completed payment has the brand background.
const BRAND_HEADER = {
  Container: BrandBackground,
  color: BRAND_COLORS.white,
  secondaryColor: BRAND_COLORS.textOnBrand,
};
const PLAIN_HEADER = { Container: View, color: 'text', secondaryColor: 'textSecondary' };

function ReceiptHeader({ payment, stage }) {
  const { t } = useTranslation();
  const { Container, color, secondaryColor } = stage === 'completed' ? BRAND_HEADER : PLAIN_HEADER;
  // A card's refund rounds down, so the reference amount could differ from it by a cent.
  const facts = [payment.title, stage !== 'refunded' && formatUsdReference(payment.amountUsdCents)];
  return (
    <Container style={[styles.header, stage === 'completed' && styles.brandHeader]}>
      <IconTile {...ICONS_BY_STAGE[stage]} size={SIZES.control} />
      <AppText variant="heading" color={color} role="heading" aria-live="polite" isCentered>
        {t(`wallet.receipt.stages.${stage}`, { context: payment.kind })}
      </AppText>
      <View accessible style={styles.amount}>
        <AppText variant="display" color={color} isCentered>
          {formatVes(payment.amountVesCents)}
        </AppText>
        <AppText color={secondaryColor} isCentered>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Container>
  );
}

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
      <Card style={styles.card}>
        <ReceiptHeader payment={payment} stage={stage} />
        <View style={styles.rows}>
          <StageNotice payment={payment} stage={stage} />
          {listReceiptRows(t, payment).map((row) => (
            <SummaryRow key={row.label} {...row} />
          ))}
        </View>
      </Card>
      {stage === 'completed' && (
        <SaveRecipientButton
          kind={kind}
          providerId={details.providerId}
          accountNumber={details.accountNumber}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: RADII.sheet, overflow: 'hidden' },
  header: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
  brandHeader: { paddingBottom: SPACING.xl },
  amount: { alignSelf: 'stretch' },
  rows: { gap: SPACING.md, padding: SPACING.lg },
});
