import { NativeSelect } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import { getRefusal } from '@mapire/domain/errors';
import { formatRate } from '@mapire/domain/money';
import { formatRateChange, listPublishableDates, rateFormSchema } from '@mapire/domain/rates';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { formatValueDate } from '../formatValueDate.js';
import { RateComparison } from './RateComparison.jsx';

function LargeChangeDialog({ previousUsdToVes, usdToVes, ...dialogProps }) {
  const { t } = useTranslation();
  const rates = { previousRate: formatRate(previousUsdToVes), rate: formatRate(usdToVes) };
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('rates.largeChange.title', { change: formatRateChange(previousUsdToVes, usdToVes) })}
      message={t('rates.largeChange.message', rates)}
      confirmLabel={t('rates.largeChange.confirm')}
      cancelLabel={t('rates.largeChange.cancel')}
    />
  );
}

export function RateForm({ rateInForce, now, onClose }) {
  const { t } = useTranslation();
  const [today, ...comingDates] = listPublishableDates(now);
  const form = useSchemaForm(rateFormSchema, { date: today, usdToVes: '' });
  const save = useCallable('saveExchangeRate', {
    onSuccess(_result, { usdToVes }) {
      notifications.show({ message: t('rates.published', { rate: formatRate(usdToVes) }) });
      onClose();
    },
  });
  const refusal = getRefusal(save.error);
  const needsConfirmation = refusal?.reason === 'rate_change_unconfirmed';

  const dateOptions = [
    { value: today, label: t('rates.today', { date: formatValueDate(today, now) }) },
    ...comingDates.map((value) => ({ value, label: upperFirst(formatValueDate(value, now)) })),
  ];

  return (
    <>
      <FormDrawer
        title={t('rates.enter')}
        submitLabel={t('rates.publish')}
        form={form}
        mutation={{ ...save, error: needsConfirmation ? null : save.error }}
        onSubmit={(rate) => save.mutate({ ...rate, isLargeChangeConfirmed: false })}
        onClose={onClose}
      >
        <FormField
          control={form.control}
          name="usdToVes"
          label={t('rates.rate')}
          description={t('rates.rateHint')}
          inputMode="decimal"
          data-autofocus
        />
        <FormField
          component={NativeSelect}
          control={form.control}
          name="date"
          label={t('rates.valueDate')}
          description={t('rates.dateHint')}
          data={dateOptions}
        />
        <RateComparison control={form.control} rateInForce={rateInForce} />
      </FormDrawer>
      {needsConfirmation && (
        <LargeChangeDialog
          previousUsdToVes={refusal.previousUsdToVes}
          usdToVes={save.variables.usdToVes}
          onConfirm={() => save.mutate({ ...save.variables, isLargeChangeConfirmed: true })}
          onClose={save.reset}
        />
      )}
    </>
  );
}
