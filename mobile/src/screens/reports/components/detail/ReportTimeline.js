import { formatDateTime } from '@mapire/domain/formats';
import { buildReportTimeline } from '@mapire/domain/reports';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { LoadError, QueryContent } from '../../../../components/QueryContent';
import { RefusedItemBanner } from '../../../../components/RefusedItemBanner';
import { ReportNote } from '../../../../components/reports/ReportNote';
import { Skeleton, SkeletonRow } from '../../../../components/Skeleton';
import { useQueuedItems } from '../../../../context/UserContext';
import { useNow } from '../../../../hooks/useNow';
import { TimelineStep } from './TimelineStep';

function Note({ actor, detail, text }) {
  const { t } = useTranslation();
  const heading = [t(`reports.detail.actors.${actor}`), detail].filter(Boolean).join(' · ');
  return <ReportNote heading={heading} text={text} isOwn={actor === 'user'} />;
}

function QueuedComments({ reportId, events = [] }) {
  const { t } = useTranslation();
  const comments = useQueuedItems(
    ({ id, kind, groupId }) =>
      kind === 'reportComment' &&
      groupId === reportId &&
      !events.some(({ requestId }) => requestId === id),
  );

  return comments.map((item) => (
    <Fragment key={item.id}>
      <Note
        actor="user"
        detail={!item.refusal && t('reports.detail.commentPending')}
        text={item.payload.note}
      />
      {item.refusal && <RefusedItemBanner item={item} title={t('reports.detail.commentRefused')} />}
    </Fragment>
  ));
}

function Steps({ reportId, events }) {
  const now = useNow();
  const steps = buildReportTimeline(events);
  const latestStep = steps.filter(({ progress }) => progress !== 'upcoming').at(-1);

  return (
    <View>
      {steps.map((step) => (
        <TimelineStep key={step.status} step={step} isLast={step === steps.at(-1)} now={now}>
          {step.notes.map(({ id, kind, actor, note, createdAt }) => (
            <Note
              key={id}
              actor={actor}
              detail={kind !== 'status_change' && formatDateTime(createdAt, now)}
              text={note}
            />
          ))}
          {step === latestStep && <QueuedComments reportId={reportId} events={events} />}
        </TimelineStep>
      ))}
    </View>
  );
}

function OlderEventsButton({ eventsQuery }) {
  const { t } = useTranslation();
  const { nextPageError, isFetchingNextPage, fetchNextPage } = eventsQuery;
  if (nextPageError && !isFetchingNextPage)
    return <LoadError error={nextPageError} onRetry={fetchNextPage} isCompact />;
  return (
    <Button
      variant="plain"
      label={t('reports.detail.loadOlderEvents')}
      isBusy={isFetchingNextPage}
      onPress={fetchNextPage}
    />
  );
}

export function ReportTimeline({ reportId, eventsQuery }) {
  const hasOlderEvents = eventsQuery.data?.at(-1)?.index > 0;
  const skeleton = (
    <Skeleton>
      <SkeletonRow />
      <SkeletonRow />
    </Skeleton>
  );
  return (
    <Card>
      {hasOlderEvents && <OlderEventsButton eventsQuery={eventsQuery} />}
      <QueryContent query={eventsQuery} skeleton={skeleton} isCompact>
        {(events) => <Steps reportId={reportId} events={events} />}
      </QueryContent>
      {eventsQuery.data === undefined && <QueuedComments reportId={reportId} />}
    </Card>
  );
}
