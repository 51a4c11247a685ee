import { Button, SimpleGrid } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatParish } from '@mapire/domain/areas';
import { formatDateTime } from '@mapire/domain/formats';
import { getProblem } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone, IoTimeOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { defineOutageQuery } from '../../../../api/outages.js';
import { EmptyState } from '../../../../components/EmptyState.jsx';
import { PanelFooter, SidePanel } from '../../../../components/Page.jsx';
import { QueryContent } from '../../../../components/QueryContent.jsx';
import { StatCard } from '../../../../components/StatCard.jsx';
import { useLiveQuery } from '../../../../hooks/useLiveQuery.js';
import { useNow } from '../../../../hooks/useNow.js';
import { buildCountValues } from '../../statisticFormats.js';
import { BulkStatusDialog } from '../bulk/BulkStatusDialog.jsx';
import { Fact } from '../detail/Fact.jsx';
import { ProblemHeader } from '../ProblemHeader.jsx';
import { NoticeForm } from './NoticeForm.jsx';
import { PublishedNotice } from './PublishedNotice.jsx';

function OutageDetails({ outage, onChangeStatus }) {
  const { t } = useTranslation();
  const now = useNow();
  if (!outage?.reportCount) {
    return (
      <EmptyState
        icon={IoCheckmarkDone}
        tone="success"
        title={t('outages.endedTitle')}
        message={t('errors.outage_ended')}
      />
    );
  }

  return (
    <>
      <ProblemHeader problem={getProblem(outage)} subtitle={formatParish(outage.parishId)} />
      <SimpleGrid cols={2} spacing="sm">
        <StatCard label={t('outages.peopleCount')} value={outage.peopleCount} />
        <StatCard label={t('outages.reportCount')} value={outage.reportCount} />
      </SimpleGrid>
      <Fact icon={IoTimeOutline}>
        {t('outages.startedAt', { dateTime: formatDateTime(outage.startedAt, now) })}
      </Fact>
      <Button component={Link} to={`/reports?outageId=${outage.id}`} variant="outline">
        {t('outages.showReports')}
      </Button>
      <PublishedNotice outageId={outage.id} now={now} />
      <NoticeForm outage={outage} />
      <PanelFooter>
        <Button size="md" onClick={onChangeStatus}>
          {t('outages.changeStatus', buildCountValues(outage.reportCount))}
        </Button>
      </PanelFooter>
    </>
  );
}

export function OutagePanel({ outageId, onClose }) {
  const { t } = useTranslation();
  const outageQuery = useLiveQuery(defineOutageQuery(outageId));
  const [isBulkDialogOpen, bulkDialog] = useDisclosure();

  return (
    <SidePanel label={t('outages.detailLabel')} onClose={onClose}>
      <QueryContent query={outageQuery}>
        {(outage) => <OutageDetails outage={outage} onChangeStatus={bulkDialog.open} />}
      </QueryContent>
      {isBulkDialogOpen && <BulkStatusDialog outageId={outageId} onClose={bulkDialog.close} />}
    </SidePanel>
  );
}
