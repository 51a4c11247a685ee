import { BILLER_CATEGORIES, contractFormSchema } from '@mapire/domain/bills';
import { formatVes } from '@mapire/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PaymentRequestStatus } from '../../../components/payment/PaymentRequestStatus';
import { PaymentUnavailableBanner } from '../../../components/payment/PaymentUnavailableBanner';
import { RecentPayments } from '../../../components/payment/RecentPayments';
import { SaveRecipientButton } from '../../../components/payment/SaveRecipientButton';
import { ServicePaymentAction } from '../../../components/payment/ServicePaymentAction';
import { Screen, ScrollContent } from '../../../components/Screen';
import { FormTextField } from '../../../components/TextField';
import { useIsOffline } from '../../../context/NetworkContext';
import { useRate } from '../../../hooks/useRate';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useServicePayment } from '../../../hooks/useServicePayment';
import { useBillLookup } from '../hooks/useBillLookup';
import { BillStatus } from './BillStatus';

/** The screen that looks up and pays a contract of `biller`. */
export function BillForm({ header, biller, initialContractNumber }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { usdToVes } = useRate();
  const form = useSchemaForm(contractFormSchema, { contractNumber: initialContractNumber ?? '' });
  const lookup = useBillLookup(biller.id, initialContractNumber);
  const payment = useServicePayment('payBill', { scope: biller.id, onRefusal: showRefusedBill });
  const { bill, contractNumber } = lookup;
  const { icon, tone, label } = BILLER_CATEGORIES[biller.category];
  const billerRow = { icon, tone, title: biller.name, subtitle: label };
  const openBillerList = () => navigation.popTo('Bills');

  // A resent request can be for a contract other than the one on screen.
  function showRefusedBill(refusal) {
    if (!refusal.bill) return;
    form.reset({ contractNumber: refusal.bill.contractNumber });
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

  function renderFooter() {
    if (bill?.amountVesCents > 0) {
      return (
        <ServicePaymentAction
          payment={payment}
          label={t('bills.pay', { amount: formatVes(bill.amountVesCents) })}
          onPress={payment.openSheet}
          title={t('bills.confirmTitle')}
          summary={{ ...billerRow, subtitle: `${contractNumber} · ${bill.holderName}` }}
          input={{ billerId: biller.id, contractNumber, amountVesCents: bill.amountVesCents }}
          usdToVes={usdToVes}
        />
      );
    }
    return (
      <>
        <PaymentRequestStatus request={payment.request} />
        {bill ? (
          <Button variant="secondary" label={t('bills.payAnother')} onPress={openBillerList} />
        ) : (
          <Button
            label={t(lookup.error ? 'bills.lookUpAgain' : 'bills.lookUp')}
            isBusy={lookup.isFetching}
            isDisabled={isOffline}
            onPress={submitContract}
          />
        )}
      </>
    );
  }

  // A saved contract stays removable when its look-up fails.
  const saveButton = (bill || contractNumber === initialContractNumber) && (
    <SaveRecipientButton
      isCompact
      kind="bill"
      providerId={biller.id}
      accountNumber={contractNumber}
    />
  );

  return (
    <Screen header={header} footer={renderFooter()} offlineMessage={t('payments.offline')}>
      <ScrollContent>
        <PaymentUnavailableBanner />
        <RowGroup>
          <ListRow {...billerRow} actionLabel={t('common.change')} onPress={openBillerList} />
        </RowGroup>
        <FormTextField
          control={form.control}
          name="contractNumber"
          label={biller.contractLabel}
          hint={bill ? null : biller.contractHint}
          onChangeText={changeContractText}
          inputMode={biller.isContractNumeric ? 'numeric' : 'text'}
          autoFocus={!initialContractNumber}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="search"
          onSubmitEditing={submitContract}
          trailing={saveButton}
        />
        <BillStatus lookup={lookup} billerName={biller.name} usdToVes={usdToVes} />
        <RecentPayments title={t('bills.recent')} kind="bill" providerIds={[biller.id]} />
      </ScrollContent>
    </Screen>
  );
}
