import { calculateWalletDebit, formatRate } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../context/NetworkContext';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { IconText } from '../IconText';
import { ListRow } from '../ListRow';
import { PaymentRequestStatus } from './PaymentRequestStatus';
import { PaymentSheet } from './PaymentSheet';

/**
 * The footer of a top-up or a bill: its button and the payment sheet. `payment` comes from
 * `useServicePayment`, `summary` holds the props of a ListRow, and `input` those of the request.
 */
export function ServicePaymentAction({ payment, label, onPress, title, summary, input, usdToVes }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { sheet, request } = payment;
  const { amountVesCents } = input;

  return (
    <>
      {!sheet.isOpen && <PaymentRequestStatus request={request} />}
      <Button
        label={label}
        isDisabled={isOffline || !usdToVes || request.isUnconfirmed}
        isBusy={request.isSending && !request.isUnconfirmed}
        onPress={onPress}
      />
      {usdToVes && amountVesCents !== null && (
        <PaymentSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          title={title}
          amountVesCents={amountVesCents}
          amountUsdCents={calculateWalletDebit(amountVesCents, usdToVes)}
          request={request}
          onConfirm={(paymentChoice) => request.send({ ...input, paymentChoice })}
        >
          <RowGroup>
            <ListRow {...summary} />
          </RowGroup>
          <IconText icon="trending-up">
            {t('payments.atRate', { rate: formatRate(usdToVes) })}
          </IconText>
        </PaymentSheet>
      )}
    </>
  );
}
