import { Button, Chip, Group, Input, Stack, Text, Textarea } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { getRefusal } from '@mapire/domain/errors';
import { listLaterStatuses, REPORT_STATUSES, statusChangeSchema } from '@mapire/domain/reports';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from '../../../components/ErrorAlert.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';

export function StatusChange({ report }) {
  const { t } = useTranslation();
  // The status that the operator is deciding on. It does not follow the live report, so a change
  // that someone else makes meanwhile is refused by the server instead of being built upon.
  const [expectedStatus, setExpectedStatus] = useState(report.status);
  const laterStatuses = listLaterStatuses(expectedStatus);
  const { control, handleSubmit, reset } = useSchemaForm(statusChangeSchema, {
    status: laterStatuses[0],
    note: '',
  });
  const { field: statusField } = useController({ control, name: 'status' });

  function restartFrom(status, note) {
    setExpectedStatus(status);
    reset({ status: listLaterStatuses(status)[0], note: note ?? '' });
  }

  const update = useCallable('updateReportStatus', {
    onSuccess(_result, { status }) {
      restartFrom(status);
      notifications.show({
        message: t('reports.statusForm.saved', {
          number: report.number,
          status: REPORT_STATUSES[status].label,
        }),
      });
    },
    onError(error, { note }) {
      const refusal = getRefusal(error);
      if (refusal?.reason === 'report_changed') restartFrom(refusal.currentStatus, note);
    },
  });

  if (laterStatuses.length === 0) {
    const note = update.variables?.note;
    return (
      <ErrorAlert error={update.error}>
        {note && (
          <Text size="sm" mt="xs">
            {t('reports.statusForm.conflictNote', { note })}
          </Text>
        )}
      </ErrorAlert>
    );
  }

  return (
    <Stack
      component="form"
      gap="sm"
      mt="auto"
      onSubmit={handleSubmit((change) =>
        update.mutate({ ...change, reportId: report.id, expectedStatus }),
      )}
    >
      <ErrorAlert error={update.error} />
      <Input.Wrapper label={t('reports.statusForm.status')} labelElement="div">
        <Chip.Group value={statusField.value} onChange={statusField.onChange}>
          <Group role="radiogroup" aria-label={t('reports.statusForm.status')} gap={6} mt={4}>
            {laterStatuses.map((status) => (
              <Chip key={status} value={status}>
                {REPORT_STATUSES[status].label}
              </Chip>
            ))}
          </Group>
        </Chip.Group>
      </Input.Wrapper>
      <FormField
        component={Textarea}
        control={control}
        name="note"
        label={t('reports.statusForm.note')}
        rows={3}
      />
      <Button
        type="submit"
        size="md"
        color={statusField.value === 'rejected' ? 'error' : undefined}
        loading={update.isPending}
      >
        {t(`reports.statusForm.submit.${statusField.value}`)}
      </Button>
    </Stack>
  );
}
