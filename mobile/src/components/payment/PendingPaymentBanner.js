import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { checkPayment } from '../../api/payments';
import { useDependencies } from '../../context/DependenciesContext';
import { ConfirmingBanner } from './ConfirmingBanner';

const CHECK_INTERVAL_MS = 10_000;

/** Asks the server about a pending payment while shown. The screen's listener gets the outcome. */
export function PendingPaymentBanner({ paymentId }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const { isFetching, isError, refetch } = useQuery({
    queryKey: ['payments', 'check', paymentId],
    queryFn: () => checkPayment(backend, paymentId),
    enabled: useIsFocused(),
    refetchInterval: CHECK_INTERVAL_MS,
    retry: false,
    meta: { isPersisted: false },
  });

  return (
    <ConfirmingBanner
      message={t(isError ? 'payments.confirming.checkFailed' : 'payments.confirming.message')}
      isChecking={isFetching}
      onCheck={() => refetch({ cancelRefetch: false })}
    />
  );
}
