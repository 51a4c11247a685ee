import { getRefusal } from '@mapire/domain/errors';
import {
  buildPaymentLink,
  getServicePaymentStage,
  SERVICE_PAYMENT_KINDS,
} from '@mapire/domain/payments';
import { useTranslation } from 'react-i18next';
import { definePaymentQuery } from '../../api/servicePayments';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonCards } from '../../components/Skeleton';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMarkReadWhileFocused } from '../../hooks/useMarkReadWhileFocused';
import { Receipt } from './components/Receipt';
import { ShareReceiptButton } from './components/ShareReceiptButton';

/** `data` is null unless `paymentId` is one of the user's top-ups or bills. */
function useServicePaymentQuery(paymentId) {
  const query = useLiveQuery(definePaymentQuery(paymentId));
  const isNotFound = query.data
    ? !SERVICE_PAYMENT_KINDS.includes(query.data.kind)
    : getRefusal(query.error);
  return isNotFound ? { ...query, data: null } : query;
}

/** Returns the route name and the params of the form, filled in as the payment was. */
function getFormRoute({ kind, amountVesCents, details: { providerId, accountNumber } }) {
  return kind === 'topup'
    ? ['Topup', { recipient: { providerId, accountNumber }, amountVesCents }]
    : ['Bill', { billerId: providerId, contractNumber: accountNumber }];
}

export function PaymentReceiptScreen({ navigation, route }) {
  const { paymentId } = route.params;
  const { t } = useTranslation();
  const paymentQuery = useServicePaymentQuery(paymentId);
  useMarkReadWhileFocused(buildPaymentLink(paymentId));
  const payment = paymentQuery.data;
  const stage = payment && getServicePaymentStage(payment);

  const footer = (
    <>
      {stage === 'completed' && <ShareReceiptButton payment={payment} />}
      {(stage === 'declined' || stage === 'refunded') && (
        <Button
          label={t('payments.tryAgain')}
          onPress={() => navigation.replace(...getFormRoute(payment))}
        />
      )}
      <Button
        variant={stage === 'confirming' ? 'secondary' : 'plain'}
        label={t('wallet.receipt.done')}
        onPress={navigation.goBack}
      />
    </>
  );

  const notFoundState = (
    <EmptyState
      icon="search-outline"
      title={t('wallet.receipt.notFoundTitle')}
      message={t('wallet.receipt.notFoundMessage')}
      action={{ label: t('wallet.receipt.openWallet'), onPress: () => navigation.popTo('Wallet') }}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('wallet.receipt.title')} />} footer={payment && footer}>
      <ScrollContent onRefresh={paymentQuery.refetch}>
        <QueryContent query={paymentQuery} skeleton={<SkeletonCards count={2} />}>
          {() => (payment ? <Receipt payment={payment} /> : notFoundState)}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
