import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { definePaymentQuery } from '../api/servicePayments';
import { useShowToast } from '../context/ToastContext';
import { useDisclosure } from './useDisclosure';
import { usePaymentRequest } from './usePaymentRequest';

/** Returns the payment `sheet`'s state and the `request` of a top-up or a bill. It ends in a receipt. */
export function useServicePayment(functionName, { scope, onRefusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const queryClient = useQueryClient();
  const sheet = useDisclosure();

  function showReceipt({ payment }) {
    // The sheet stays open, so that the user can try another card.
    if (payment.status === 'declined') return;
    sheet.close();
    queryClient.setQueryData(definePaymentQuery(payment.id).queryKey, payment);
    if (!navigation.isFocused()) return;
    // A resend can settle as the form opens, and its receipt could pass for a new charge.
    if (!sheet.isOpen) showToast({ message: t('payments.confirming.earlierPaymentFound') });
    navigation.replace('PaymentReceipt', { paymentId: payment.id });
  }

  const request = usePaymentRequest({ functionName, scope, onResult: showReceipt, onRefusal });

  function openSheet() {
    Keyboard.dismiss();
    request.clearError();
    sheet.open();
  }

  return { sheet, openSheet, request };
}
