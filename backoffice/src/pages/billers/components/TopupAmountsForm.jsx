import { Button, CloseButton, SimpleGrid, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { formatAmount } from '@mapire/domain/money';
import {
  MAX_TOPUP_AMOUNT_COUNT,
  OPERATOR_NAMES,
  topupAmountsFormSchema,
} from '@mapire/domain/topups';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';

export function TopupAmountsForm({ operator, onClose }) {
  const { t } = useTranslation();
  const { id: operatorId, revision, amountsVesCents } = operator;
  const name = OPERATOR_NAMES[operatorId];
  const form = useSchemaForm(topupAmountsFormSchema, {
    rows: amountsVesCents.map((amount) => ({ amountVesCents: formatAmount(amount) })),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const save = useCallable('saveTopupAmounts', {
    onSuccess() {
      notifications.show({ message: t('billers.topups.saved', { name }) });
      onClose();
    },
  });
  const saveAmounts = ({ rows }) =>
    save.mutate({
      operatorId,
      expectedRevision: revision,
      amountsVesCents: rows.map((row) => row.amountVesCents),
    });

  return (
    <FormDrawer
      title={t('billers.topups.editTitle', { name })}
      form={form}
      mutation={save}
      onSubmit={saveAmounts}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        {t(fields.length === 0 ? 'billers.topups.none' : 'billers.topups.hint')}
      </Text>
      <SimpleGrid cols={2}>
        {fields.map(({ id }, index) => (
          <FormField
            key={id}
            control={form.control}
            name={`rows.${index}.amountVesCents`}
            label={t('billers.topups.amount', { position: index + 1 })}
            inputMode="decimal"
            leftSection={<Text size="sm">{t('billers.topups.currency')}</Text>}
            rightSection={
              <CloseButton
                aria-label={t('billers.topups.remove', { position: index + 1 })}
                onClick={() => remove(index)}
              />
            }
          />
        ))}
      </SimpleGrid>
      {fields.length < MAX_TOPUP_AMOUNT_COUNT && (
        <Button
          variant="light"
          leftSection={<IoAdd size={18} />}
          onClick={() => append({ amountVesCents: '' })}
        >
          {t('billers.topups.add')}
        </Button>
      )}
    </FormDrawer>
  );
}
