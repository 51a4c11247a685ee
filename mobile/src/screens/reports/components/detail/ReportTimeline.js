import { formatDateTime } from '@mapire/domain/formats';
import { addMissingEvents, buildReportTimeline } from '@mapire/domain/reports';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { IconText } from '../../../../components/IconText';
import { LoadError } from '../../../../components/QueryContent';
import { RefusedItemBanner } from '../../../../components/RefusedItemBanner';
import { ReportNote } from '../../../../components/reports/ReportNote';
import { Skeleton } from '../../../../components/Skeleton';
import { useQueuedItems } from '../../../../context/UserContext';
import { useNow } from '../../../../hooks/useNow';
import { SkeletonSteps } from './ReportSkeleton';
import { TimelineStep } from './TimelineStep';

function Note({ actor, detail, text }) {
  const { t } = useTranslation();
  const heading = [t(`reports.detail.actors.${actor}`), detail].filter(Boolean).join(' · ');
  return <ReportNote heading={heading} text={text} isOwn={actor === 'user'} />;
}

function QueuedComments({ reportId, events }) {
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
          {step.notes.map(({ index, kind, actor, note, createdAt }) => (
            <Note
              key={index}
              actor={actor}
              detail={kind !== 'status_change' && createdAt && formatDateTime(createdAt, now)}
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

export function ReportTimeline({ report, eventsQuery, onLayout }) {
  const { t } = useTranslation();
  const { data: savedEvents = [], error } = eventsQuery;
  // Offline, the report can come from a saved list while its events were never loaded.
  const events = error ? addMissingEvents(report, savedEvents) : savedEvents;
  const hasOlderEvents = savedEvents.at(-1)?.index > 0;

  if (events.length === 0) {
    return (
      <Card onLayout={onLayout}>
        <Skeleton>
          <SkeletonSteps />
        </Skeleton>
        <QueuedComments reportId={report.id} events={events} />
      </Card>
    );
  }
  return (
    <Card onLayout={onLayout}>
      {hasOlderEvents && <OlderEventsButton eventsQuery={eventsQuery} />}
      <Steps reportId={report.id} events={events} />
      {events.length > savedEvents.length && (
        <IconText icon="cloud-offline-outline">{t('reports.detail.incompleteHistory')}</IconText>
      )}
    </Card>
  );
}
