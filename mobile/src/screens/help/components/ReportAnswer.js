import { formatDateTime } from '@mapire/domain/formats';
import { buildReportLink, getProblem, REPORT_STATUSES } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { CardHeader } from '../../../components/CardHeader';
import { IconText } from '../../../components/IconText';
import { ReportNote } from '../../../components/reports/ReportNote';
import { useNow } from '../../../hooks/useNow';
import { AnswerLink } from './AnswerLink';

/** `reportNumber` is the number in the question. Without one, `report` is the user's latest. */
export function ReportAnswer({ report, reportNumber }) {
  const { t } = useTranslation();
  const now = useNow();
  if (!report) return <AppText>{t('help.report.notFound', { number: reportNumber })}</AppText>;

  const { icon, tone, label } = getProblem(report);
  return (
    <>
      <AppText>{t(reportNumber ? 'help.report.numbered' : 'help.report.latest')}</AppText>
      <CardHeader
        icon={icon}
        tone={tone}
        title={label}
        subtitle={report.number}
        badge={REPORT_STATUSES[report.status]}
      />
      {report.lastNote ? (
        <ReportNote heading={t('help.report.lastNote')} text={report.lastNote} />
      ) : (
        <IconText icon="chatbubble-outline">{t('help.report.noNote')}</IconText>
      )}
      <IconText icon="time-outline">
        {t('help.report.updatedAt', {
          dateTime: formatDateTime(report.updatedAt, now).toLowerCase(),
        })}
      </IconText>
      <AnswerLink label={t('help.report.open')} deepLink={buildReportLink(report.id)} />
    </>
  );
}
