import { Button } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../../hooks/useCallable.js';

export function RetryPaymentButton({ payment: { id, title } }) {
  const { t } = useTranslation();
  const retry = useCallable('retryPayment', {
    onSuccess: ({ isSettled }) =>
      notifications.show({
        title,
        message: t(isSettled ? 'payments.settled' : 'payments.stillPending'),
      }),
    errorTitle: t('payments.retryFailed'),
    hasInlineError: false,
  });

  return (
    <Button
      variant="light"
      loading={retry.isPending}
      onClick={() => retry.mutate({ paymentId: id })}
    >
      {t('payments.retry')}
    </Button>
  );
}
