import { formatPhoneNumber, parsePhoneNumber } from '@mapire/domain/accounts';
import { detectOperator, topupFormSchema } from '@mapire/domain/topups';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { defineLastPaymentQuery } from '../../../api/servicePayments';
import { useUserId } from '../../../context/UserContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

function useLastAmount(phoneNumber) {
  const { data } = useLiveQuery(defineLastPaymentQuery(useUserId(), phoneNumber), {
    isEnabled: phoneNumber !== null,
  });
  return data?.[0]?.amountVesCents;
}

/**
 * The top-up form over the `operators` documents. The operator follows the number's prefix, and
 * the amount is that number's last one until the user picks another.
 */
export function useTopupForm(operators, { recipient, amountVesCents: initialAmount = null } = {}) {
  const form = useSchemaForm(topupFormSchema, {
    phoneNumber: recipient ? formatPhoneNumber(recipient.accountNumber) : '',
    operatorId: recipient?.providerId ?? null,
    amountVesCents: null,
  });
  const { control, setValue, clearErrors } = form;
  const [phoneText, operatorId] = useWatch({ control, name: ['phoneNumber', 'operatorId'] });
  const [pickedAmount, pickAmount] = useState(initialAmount);

  const phoneNumber = parsePhoneNumber(phoneText);
  const lastAmount = useLastAmount(phoneNumber);
  const offeredAmounts = operators.find(({ id }) => id === operatorId)?.amountsVesCents ?? [];
  const amountVesCents =
    offeredAmounts.find((amount) => amount === (pickedAmount ?? lastAmount)) ?? null;

  useEffect(() => {
    setValue('amountVesCents', amountVesCents);
    clearErrors('amountVesCents');
  }, [amountVesCents, clearErrors, setValue]);

  function updateRecipient(text, newOperatorId) {
    setValue('phoneNumber', text);
    setValue('operatorId', newOperatorId);
    clearErrors();
  }

  function changePhoneText(text) {
    const isSamePrefix = detectOperator(text) === detectOperator(phoneText);
    updateRecipient(text, isSamePrefix ? operatorId : detectOperator(text));
  }

  function selectRecipient({ accountNumber, providerId }) {
    updateRecipient(formatPhoneNumber(accountNumber), providerId);
    pickAmount(null);
  }

  return {
    control,
    handleSubmit: form.handleSubmit,
    values: { phoneNumber, operatorId, amountVesCents },
    offeredAmounts,
    pickAmount,
    changePhoneText,
    formatPhoneText: () => phoneNumber && setValue('phoneNumber', formatPhoneNumber(phoneNumber)),
    selectRecipient,
  };
}
