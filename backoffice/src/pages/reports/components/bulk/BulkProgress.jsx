import { Button, Group, Loader, Progress, Stack, Text } from '@mantine/core';
import { formatInteger } from '@mapire/domain/formats';
import { REPORT_STATUSES } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone } from 'react-icons/io5';
import { EmptyState } from '../../../../components/EmptyState.jsx';
import { ErrorAlert } from '../../../../components/ErrorAlert.jsx';
import { buildCountValues } from '../../statisticFormats.js';

function BulkResult({ progress: { status, totalCount, changedCount }, onClose }) {
  const { t } = useTranslation();
  const skippedCount = totalCount - changedCount;
  const details = [
    changedCount > 0 && t('reports.bulk.notified'),
    skippedCount > 0 && t('reports.bulk.changedMeanwhile', buildCountValues(skippedCount)),
  ];

  return (
    <EmptyState
      icon={IoCheckmarkDone}
      tone="success"
      title={t('reports.bulk.done', {
        ...buildCountValues(changedCount),
        status: REPORT_STATUSES[status].label,
      })}
      message={details.filter(Boolean).join(' ')}
    >
      <Button size="md" autoFocus onClick={onClose}>
        {t('reports.bulk.finish')}
      </Button>
    </EmptyState>
  );
}

/** `bulkChange` is the result of `useBulkStatusChange`, once started. */
export function BulkProgress({
  bulkChange: { progress, isSuccess, error, resumeChange },
  onClose,
}) {
  const { t } = useTranslation();
  if (isSuccess) return <BulkResult progress={progress} onClose={onClose} />;

  const label = t('reports.bulk.progress', {
    ...buildCountValues(progress.totalCount),
    processedCount: formatInteger(progress.processedCount),
  });
  return (
    <Stack gap="sm">
      <Group justify="space-between">
        <Text role="status" fw={600}>
          {label}
        </Text>
        {!error && <Loader size="xs" />}
      </Group>
      <Progress
        aria-label={label}
        size="lg"
        value={(100 * progress.processedCount) / progress.totalCount}
        animated={!error}
      />
      {error ? (
        <>
          <ErrorAlert error={error}>
            <Text size="sm" mt="xs">
              {t('reports.bulk.resumeHint')}
            </Text>
          </ErrorAlert>
          <Button size="md" ml="auto" autoFocus onClick={resumeChange}>
            {t('common.retry')}
          </Button>
        </>
      ) : (
        <Text size="sm" c="dimmed">
          {t('reports.bulk.keepOpen')}
        </Text>
      )}
    </Stack>
  );
}
