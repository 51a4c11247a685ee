import { BILLER_CATEGORIES, contractFormSchema } from '@mapire/domain/bills';
import { formatVes } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PaymentRequestStatus } from '../../components/payment/PaymentRequestStatus';
import { PaymentUnavailableBanner } from '../../components/payment/PaymentUnavailableBanner';
import { SaveRecipientButton } from '../../components/payment/SaveRecipientButton';
import { ServicePaymentAction } from '../../components/payment/ServicePaymentAction';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { useIsOffline } from '../../context/NetworkContext';
import { useRate } from '../../hooks/useRate';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServicePayment } from '../../hooks/useServicePayment';
import { BillStatus } from './components/BillStatus';
import { useBillLookup } from './hooks/useBillLookup';

export function BillScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { biller, contractNumber: savedContractNumber } = route.params;
  const isOffline = useIsOffline();
  const { usdToVes } = useRate();
  const form = useSchemaForm(contractFormSchema, { contractNumber: savedContractNumber ?? '' });
  const lookup = useBillLookup(biller.id, savedContractNumber);
  const payment = useServicePayment('payBill', { onRefusal: showCurrentBill });
  const { bill, contractNumber } = lookup;
  const { icon, tone, label } = BILLER_CATEGORIES[biller.category];
  const billerRow = { icon, tone, title: biller.name, subtitle: label };

  function showCurrentBill(refusal) {
    if (!refusal.bill) return;
    lookup.replaceBill(refusal.bill);
    payment.sheet.close();
  }

  function changeContractText(text) {
    form.setValue('contractNumber', text);
    form.clearErrors();
    lookup.clearBill();
    payment.request.clearError();
  }

  const submitContract = form.handleSubmit((values) => {
    Keyboard.dismiss();
    lookup.lookUpContract(values.contractNumber);
  });

  const footer =
    bill?.amountVesCents > 0 ? (
      <ServicePaymentAction
        payment={payment}
        label={t('bills.pay', { amount: formatVes(bill.amountVesCents) })}
        onPress={payment.openSheet}
        title={t('bills.confirmTitle')}
        summary={{ ...billerRow, subtitle: `${contractNumber} · ${bill.holderName}` }}
        input={{ billerId: biller.id, contractNumber, amountVesCents: bill.amountVesCents }}
        usdToVes={usdToVes}
      />
    ) : (
      <>
        <PaymentRequestStatus request={payment.request} />
        <Button
          label={t(contractNumber && !lookup.isFetching ? 'bills.lookUpAgain' : 'bills.lookUp')}
          isBusy={lookup.isFetching}
          isDisabled={isOffline}
          onPress={submitContract}
        />
      </>
    );

  return (
    <Screen
      header={<ScreenHeader title={t('bills.title')} />}
      footer={footer}
      offlineMessage={t('payments.offline')}
    >
      <ScrollContent>
        <PaymentUnavailableBanner />
        <RowGroup>
          <ListRow {...billerRow} actionLabel={t('common.change')} onPress={navigation.goBack} />
        </RowGroup>
        <FormTextField
          control={form.control}
          name="contractNumber"
          label={biller.contractLabel}
          hint={bill ? null : biller.contractHint}
          onChangeText={changeContractText}
          inputMode={biller.isContractNumeric ? 'numeric' : 'text'}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          onSubmitEditing={submitContract}
          trailing={
            bill && (
              <SaveRecipientButton
                isCompact
                kind="bill"
                providerId={biller.id}
                accountNumber={contractNumber}
              />
            )
          }
        />
        <BillStatus lookup={lookup} billerName={biller.name} usdToVes={usdToVes} />
      </ScrollContent>
    </Screen>
  );
}
