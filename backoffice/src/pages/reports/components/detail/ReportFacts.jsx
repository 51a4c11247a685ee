import { Anchor, CopyButton } from '@mantine/core';
import { formatDateTime, formatInteger } from '@mapire/domain/formats';
import { formatCoordinates, formatReportArea, wasSentLate } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import {
  IoLocateOutline,
  IoLocationOutline,
  IoPeopleOutline,
  IoPersonOutline,
  IoTimeOutline,
} from 'react-icons/io5';
import { useNow } from '../../../../hooks/useNow.js';
import { Fact } from './Fact.jsx';

function CoordinatesFact({ report }) {
  const { t } = useTranslation();
  const coordinates = formatCoordinates(report);
  const accuracy =
    report.accuracyMeters !== null &&
    t('reports.detail.accuracy', { meters: report.accuracyMeters });

  return (
    <Fact icon={IoLocateOutline}>
      {[coordinates, accuracy].filter(Boolean).join(' · ')}
      <CopyButton value={coordinates}>
        {({ copied, copy }) => (
          <Anchor component="button" size="xs" fw={600} ml="xs" onClick={copy}>
            {t(copied ? 'reports.detail.copied' : 'reports.detail.copyCoordinates')}
          </Anchor>
        )}
      </CopyButton>
    </Fact>
  );
}

export function ReportFacts({ report }) {
  const { t } = useTranslation();
  const now = useNow();
  // Deleting the owner's account erases both names.
  const { mode, affectedName, communityName, affectedCount } = report;

  return (
    <>
      {mode === 'third_party' && (
        <Fact icon={IoPersonOutline}>
          {t('reports.detail.thirdParty', {
            affectedName: affectedName ?? t('reports.detail.unnamedPerson'),
          })}
        </Fact>
      )}
      {mode === 'collective' && (
        <Fact icon={IoPeopleOutline}>
          {t('reports.detail.collective', {
            communityName: communityName ?? t('reports.detail.unnamedCommunity'),
            affectedCount: formatInteger(affectedCount),
          })}
        </Fact>
      )}
      <Fact icon={IoLocationOutline}>
        {[report.address, formatReportArea(report)].filter(Boolean).join(' · ')}
      </Fact>
      {report.lat !== null && <CoordinatesFact report={report} />}
      {wasSentLate(report) && (
        <Fact icon={IoTimeOutline}>
          {t('reports.detail.capturedAt', { dateTime: formatDateTime(report.capturedAt, now) })}
        </Fact>
      )}
    </>
  );
}
