import { Badge, Group } from '@mantine/core';
import { formatInteger } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { IoChatbubbleEllipses } from 'react-icons/io5';
import { defineOutageQuery } from '../../../../api/outages.js';
import { useLiveQuery } from '../../../../hooks/useLiveQuery.js';

// The SDK shares one listener between the rows of one outage.
function OutageMark({ outageId }) {
  const { t } = useTranslation();
  const reportCount = useLiveQuery(defineOutageQuery(outageId)).data?.reportCount ?? 0;
  if (reportCount < 2) return null;
  return (
    <Badge color="neutral">
      {t('reports.marks.outage', { reportCount: formatInteger(reportCount) })}
    </Badge>
  );
}

export function ReportMarks({ report }) {
  const { t } = useTranslation();
  return (
    <Group gap={4}>
      {report.isUrgent && <Badge color="error">{t('reports.marks.urgent')}</Badge>}
      {report.followUpOf && <Badge color="orange">{t('reports.marks.followUp')}</Badge>}
      {report.isFixed === false && <Badge color="orange">{t('reports.marks.notFixed')}</Badge>}
      {report.hasOwnerReply && (
        <Badge color="pink" leftSection={<IoChatbubbleEllipses aria-hidden />}>
          {t('reports.marks.ownerReply')}
        </Badge>
      )}
      {report.mode !== 'own' && (
        <Badge color="success">
          {t(`reports.marks.${report.mode}`, { affectedCount: formatInteger(report.peopleCount) })}
        </Badge>
      )}
      {report.isOpen && report.outageId && <OutageMark outageId={report.outageId} />}
    </Group>
  );
}
