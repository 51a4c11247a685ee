import { formatPhoneNumber } from '@mapire/domain/accounts';
import { formatVes } from '@mapire/domain/money';
import { OPERATOR_NAMES } from '@mapire/domain/topups';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOPUP_OPERATORS_QUERY } from '../../api/servicePayments';
import { Banner } from '../../components/Banner';
import { PaymentUnavailableBanner } from '../../components/payment/PaymentUnavailableBanner';
import { RecentPayments } from '../../components/payment/RecentPayments';
import { ServicePaymentAction } from '../../components/payment/ServicePaymentAction';
import { ServiceUnavailable } from '../../components/payment/ServiceUnavailable';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { SIZES, SPACING } from '../../constants/theme';
import { useIsProviderAvailable } from '../../hooks/useCapabilities';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useRate } from '../../hooks/useRate';
import { useServicePayment } from '../../hooks/useServicePayment';
import { RecipientChips } from './components/RecipientChips';
import { TopupFields } from './components/TopupFields';
import { useTopupForm } from './hooks/useTopupForm';

const FORM_SKELETON = (
  <Skeleton>
    <SkeletonBlock width="25%" />
    <SkeletonBlock height={SIZES.control} />
    <SkeletonBlock width="30%" />
    <SkeletonBlock height={SIZES.control} />
  </Skeleton>
);

export function TopupScreen({ route }) {
  const { t } = useTranslation();
  const operatorsQuery = useLiveQuery(TOPUP_OPERATORS_QUERY);
  const { usdToVes } = useRate();
  const form = useTopupForm(operatorsQuery.data ?? [], route.params);
  const payment = useServicePayment('sendTopup', {
    onRefusal: ({ reason }) => reason === 'topup_amount_unavailable' && payment.sheet.close(),
  });
  const hasProvider = useIsProviderAvailable('topupProvider');
  const header = <ScreenHeader title={t('topups.title')} />;

  if (!hasProvider || operatorsQuery.data?.length === 0) {
    return (
      <Screen header={header}>
        <ServiceUnavailable icon="phone-portrait-outline" title={t('topups.unavailable')} />
      </Screen>
    );
  }

  const { phoneNumber, operatorId, amountVesCents } = form.values;

  // A suggested amount follows a listener, and must not change while the user confirms it.
  function openSheet() {
    form.pickAmount(amountVesCents);
    payment.openSheet();
  }

  const footer = (
    <ServicePaymentAction
      payment={payment}
      label={
        amountVesCents
          ? t('topups.submitAmount', { amount: formatVes(amountVesCents) })
          : t('topups.submit')
      }
      onPress={form.handleSubmit(openSheet)}
      title={t('topups.confirmTitle')}
      summary={{
        icon: 'phone-portrait',
        tone: 'info',
        title: phoneNumber && formatPhoneNumber(phoneNumber),
        subtitle: t('topups.summary', { operator: OPERATOR_NAMES[operatorId] }),
      }}
      input={form.values}
      usdToVes={usdToVes}
    />
  );

  return (
    <Screen
      header={header}
      footer={operatorsQuery.data && footer}
      offlineMessage={t('payments.offline')}
    >
      {operatorsQuery.data && <RecipientChips {...form.values} onSelect={form.selectRecipient} />}
      <ScrollContent contentStyle={styles.content}>
        <QueryContent query={operatorsQuery} skeleton={FORM_SKELETON}>
          {() => (
            <>
              <PaymentUnavailableBanner />
              <TopupFields form={form} usdToVes={usdToVes} />
              <Banner
                tone="neutral"
                icon="shield-checkmark-outline"
                message={t('topups.guarantee')}
              />
              <RecentPayments
                title={t('topups.recent')}
                kind="topup"
                providerIds={Object.keys(OPERATOR_NAMES)}
              />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md },
});
