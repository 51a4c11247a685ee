import { formatUsd, formatUsdReference, formatVes } from '@mapire/domain/money';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../context/NetworkContext';
import { useAction } from '../../hooks/useAction';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { OfflineBanner } from '../Screen';
import { Sheet } from '../Sheet';
import { SummaryRow } from '../SummaryRow';
import { PaymentMethodFields } from './PaymentMethodFields';
import { PaymentRequestStatus } from './PaymentRequestStatus';
import { PaymentUnavailableBanner } from './PaymentUnavailableBanner';
import { usePaymentChoice } from './usePaymentChoice';

function TotalRow({ method, amountVesCents, amountUsdCents }) {
  const { t } = useTranslation();
  const amounts =
    method === 'wallet'
      ? { value: formatUsd(amountUsdCents), caption: formatVes(amountVesCents) }
      : { value: formatVes(amountVesCents), caption: formatUsdReference(amountUsdCents) };
  return <SummaryRow isTotal label={t('payments.total')} {...amounts} />;
}

/**
 * The confirmation step of every payment. `children` summarise the purchase, `request` comes from
 * `usePaymentRequest`, and `onConfirm(paymentChoice)` sends it. Keep the sheet mounted while it is
 * closed, so that Back does not erase a half-typed card.
 */
export function PaymentSheet({
  isOpen,
  onClose,
  title,
  amountVesCents,
  amountUsdCents,
  isCardOnly = false,
  request,
  onConfirm,
  children,
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const amounts = { amountVesCents, amountUsdCents };
  const choice = usePaymentChoice({ ...amounts, isCardOnly });
  const { cardForm } = choice;
  // It keeps the `onConfirm` of the tap: the user can edit the purchase while a card is tokenised.
  const confirmation = useAction(async (cardFormValues) => {
    onConfirm(await choice.buildChoice(cardFormValues));
  });
  const isBusy = confirmation.isPending || request.isSending;

  useEffect(() => {
    if (request.isAccepted) cardForm.reset();
  }, [request.isAccepted, cardForm]);

  function confirmNewCard(cardFormValues) {
    Keyboard.dismiss();
    confirmation.run(cardFormValues);
  }

  const notices = (
    <>
      {!request.isUnconfirmed && <OfflineBanner message={t('payments.offline')} />}
      <ErrorBanner error={confirmation.error} />
      <PaymentRequestStatus request={request} />
    </>
  );

  // Above the keyboard of a small phone, a notice would leave no room for the focused field.
  const footer = (
    <>
      {!isKeyboardOpen && notices}
      <TotalRow method={choice.method} {...amounts} />
      <Button
        icon="lock-closed"
        label={t('payments.confirm')}
        isBusy={isBusy && !request.isUnconfirmed}
        isDisabled={request.isUnconfirmed || (!isBusy && (isOffline || !choice.canPay))}
        onPress={choice.isNewCard ? cardForm.handleSubmit(confirmNewCard) : confirmation.run}
      />
    </>
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} footer={footer}>
      {children}
      <View style={[styles.fields, (isBusy || request.isUnconfirmed) && styles.lockedFields]}>
        <PaymentMethodFields choice={choice} isCardOnly={isCardOnly} />
        <PaymentUnavailableBanner />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  lockedFields: { opacity: 0.6, pointerEvents: 'none' },
});
