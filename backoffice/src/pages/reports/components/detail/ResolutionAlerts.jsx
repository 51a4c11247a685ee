import { Alert, Anchor, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircleOutline, IoRepeat } from 'react-icons/io5';

function NotFixedAlert({ message, linkedReport, onOpenReport }) {
  const { t } = useTranslation();
  return (
    <Alert role="note" color="orange" icon={<IoRepeat size={20} />} p="sm">
      <Text size="sm">{message}</Text>
      {linkedReport && (
        <Anchor component="button" size="sm" fw={600} onClick={() => onOpenReport(linkedReport.id)}>
          {t('reports.resolution.open', { number: linkedReport.number })}
        </Anchor>
      )}
    </Alert>
  );
}

/** The owner's answer to "¿Se resolvió?", and the link between a report and its follow-up. */
export function ResolutionAlerts({ report, onOpenReport }) {
  const { t } = useTranslation();
  return (
    <>
      {report.followUpOf && (
        <NotFixedAlert
          message={t('reports.resolution.followUp')}
          linkedReport={report.followUpOf}
          onOpenReport={onOpenReport}
        />
      )}
      {report.isFixed === false && (
        <NotFixedAlert
          message={t('reports.resolution.notFixed')}
          linkedReport={report.followUp}
          onOpenReport={onOpenReport}
        />
      )}
      {report.isFixed && (
        <Alert role="note" color="success" icon={<IoCheckmarkCircleOutline size={20} />} p="sm">
          <Text size="sm">{t('reports.resolution.fixed')}</Text>
        </Alert>
      )}
    </>
  );
}
