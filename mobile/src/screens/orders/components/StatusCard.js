import { formatDateTime } from '@mapire/domain/formats';
import { formatPlaybackTime } from '@mapire/domain/media';
import {
  getOrderStatusBadge,
  getPaymentDeadline,
  isOrderPaid,
  ORDER_PROGRESS_STEPS,
  PAYMENT_WINDOW_MS,
} from '@mapire/domain/orders';
import { SECOND_MS } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { PendingPaymentBanner } from '../../../components/payment/PendingPaymentBanner';
import { StepProgress } from '../../../components/StepProgress';
import { SummaryRow } from '../../../components/SummaryRow';
import { SIZES, SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useScaledWindowWidth } from '../../../hooks/useScaledWindowWidth';
import { getOrderStage } from '../getOrderStage';

// The window width, at a font scale of 1, in which the four step labels fit on one line.
const MIN_LABELLED_STEPS_WIDTH = 300;

const APPEARANCES_BY_STAGE = {
  confirming: { icon: 'hourglass', tone: 'warning' },
  declined: { icon: 'card', tone: 'error' },
  deadlinePassed: { icon: 'time', tone: 'neutral' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
  preparing: { icon: 'cube', tone: 'orange' },
  dispatched: { icon: 'bicycle', tone: 'primary' },
  dispatchedToSeat: { icon: 'baseball', tone: 'primary' },
  atStore: { icon: 'storefront', tone: 'primary' },
  delivered: { icon: 'bag-check', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  expired: { icon: 'close-circle', tone: 'neutral' },
  refunded: { icon: 'arrow-undo', tone: 'info' },
};

function ProgressSteps({ order }) {
  const scaledWidth = useScaledWindowWidth();
  const currentIndex = ORDER_PROGRESS_STEPS.indexOf(order.status);
  if (scaledWidth < MIN_LABELLED_STEPS_WIDTH) {
    const stepCount = ORDER_PROGRESS_STEPS.length;
    return <StepProgress stepCount={stepCount} completedCount={currentIndex + 1} color="success" />;
  }

  return (
    <View aria-hidden style={styles.steps}>
      {ORDER_PROGRESS_STEPS.map((status, index) => (
        <View key={status} style={styles.step}>
          <StepProgress
            stepCount={1}
            completedCount={index <= currentIndex ? 1 : 0}
            color="success"
          />
          <AppText
            variant="badge"
            weight={index === currentIndex ? 'bold' : 'regular'}
            color={index === currentIndex ? 'success' : 'textSecondary'}
          >
            {getOrderStatusBadge({ ...order, status }).label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function Countdown({ order, now }) {
  const { t } = useTranslation();
  // A phone whose clock is behind would otherwise count down from more than the window.
  const remainingMs = Math.min(getPaymentDeadline(order) - now, PAYMENT_WINDOW_MS);
  return (
    <>
      <Divider />
      <SummaryRow
        isTotal
        label={t('orders.retry.countdown')}
        caption={t('orders.retry.countdownHint')}
        value={formatPlaybackTime(remainingMs / SECOND_MS)}
        valueColor="error"
      />
    </>
  );
}

export function StatusCard({ order, now }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const stage = getOrderStage(order, now);
  const message = t(`orders.stages.${stage}.message`, {
    number: order.number,
    note: order.refundNote,
    dateTime: formatDateTime(order.statusTimes[order.status] ?? order.createdAt, now),
    declineMessage: t([`errors.${order.declineReason}`, 'errors.card_declined']),
  });

  return (
    <Card>
      <View style={styles.header}>
        {!hasLargeText && <IconTile {...APPEARANCES_BY_STAGE[stage]} size={SIZES.touchTarget} />}
        <View style={styles.texts}>
          <AppText variant="heading" role="heading" aria-live="polite">
            {t(`orders.stages.${stage}.title`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {isOrderPaid(order) && <ProgressSteps order={order} />}
      {stage === 'declined' && <Countdown order={order} now={now} />}
      {stage === 'confirming' && <PendingPaymentBanner paymentId={order.pendingPaymentId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  step: { flexGrow: 1, minWidth: '22%', gap: SPACING.sm },
});
