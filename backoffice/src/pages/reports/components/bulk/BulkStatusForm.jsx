import { Alert, Button, Group, Input, SegmentedControl, Stack, Text } from '@mantine/core';
import {
  canMoveReport,
  listLaterStatuses,
  REPORT_STATUSES,
  statusChangeSchema,
} from '@mapire/domain/reports';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoNotificationsOutline } from 'react-icons/io5';
import { useSchemaForm } from '../../../../hooks/useSchemaForm.js';
import { buildCountValues } from '../../statisticFormats.js';
import { NoteField } from '../notes/NoteField.jsx';

/** Asks for the status and the note, and calls `onSubmit(movableReports, { status, note })`. */
export function BulkStatusForm({ reports, defaultValues, onSubmit, onCancel }) {
  const { t } = useTranslation();
  const listMovableReports = (status) => reports.filter((report) => canMoveReport(report, status));
  const statuses = listLaterStatuses('submitted').filter(
    (status) => listMovableReports(status).length > 0,
  );
  const { control, handleSubmit } = useSchemaForm(statusChangeSchema, {
    status: statuses.includes(defaultValues?.status) ? defaultValues.status : statuses[0],
    note: defaultValues?.note ?? '',
  });
  const { field: statusField } = useController({ control, name: 'status' });
  if (statuses.length === 0) return <Text size="sm">{t('errors.outage_ended')}</Text>;

  const movableReports = listMovableReports(statusField.value);
  const skippedCount = reports.length - movableReports.length;
  const consequences = [
    t('reports.bulk.consequence', {
      ...buildCountValues(movableReports.length),
      status: REPORT_STATUSES[statusField.value].label,
    }),
    skippedCount > 0 && t('reports.bulk.skipped', buildCountValues(skippedCount)),
  ];

  return (
    <Stack component="form" onSubmit={handleSubmit((change) => onSubmit(movableReports, change))}>
      <Input.Wrapper label={t('reports.bulk.status')} labelElement="div">
        <SegmentedControl
          aria-label={t('reports.bulk.status')}
          fullWidth
          color="brand"
          withItemsBorders={false}
          mt={4}
          data={statuses.map((value) => ({ value, label: REPORT_STATUSES[value].label }))}
          value={statusField.value}
          onChange={statusField.onChange}
        />
      </Input.Wrapper>
      <NoteField control={control} label={t('reports.bulk.note')} data-autofocus />
      <Alert role="status" color="warning" icon={<IoNotificationsOutline size={20} />} p="sm">
        <Text size="sm">{consequences.filter(Boolean).join(' ')}</Text>
      </Alert>
      <Group justify="flex-end" gap="sm">
        <Button variant="default" size="md" onClick={onCancel}>
          {t('common.cancel')}
        </Button>
        <Button
          type="submit"
          size="md"
          color={statusField.value === 'rejected' ? 'error' : undefined}
        >
          {t('reports.bulk.confirm', buildCountValues(movableReports.length))}
        </Button>
      </Group>
    </Stack>
  );
}
