import { Group, Paper, Text, Timeline } from '@mantine/core';
import { formatDateTime } from '@mapire/domain/formats';
import { buildReportTimeline, getStepMarker, REPORT_STATUSES } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { defineReportEventsQuery } from '../../../../api/reports.js';
import { NamedIcon } from '../../../../components/NamedIcon.jsx';
import { QueryContent } from '../../../../components/QueryContent.jsx';
import { useLiveQuery } from '../../../../hooks/useLiveQuery.js';
import { useNow } from '../../../../hooks/useNow.js';

const BULLET_SIZE = 24;
const TIMELINE_STYLES = {
  itemBullet: { border: 0, background: 'var(--mapire-surface)' },
  root: { '--mantine-spacing-xl': 'var(--mantine-spacing-sm)' },
};

function Note({ event, now }) {
  const { t } = useTranslation();
  const caption = [
    t(`reports.detail.actors.${event.actor}`),
    event.kind !== 'status_change' && formatDateTime(event.createdAt, now),
  ];
  return (
    <Paper
      radius="md"
      px="sm"
      py={8}
      mt={8}
      bg={event.actor === 'user' ? 'brand.0' : 'var(--mapire-surfaceMuted)'}
    >
      <Text size="xs" fw={600} c="dimmed">
        {caption.filter(Boolean).join(' · ')}
      </Text>
      <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
        {event.note}
      </Text>
    </Paper>
  );
}

export function ReportTimeline({ reportId }) {
  const { t } = useTranslation();
  const now = useNow();
  const eventsQuery = useLiveQuery(defineReportEventsQuery(reportId));

  function renderStep(step) {
    const { icon, color } = getStepMarker(step);
    return (
      <Timeline.Item
        key={step.status}
        role="listitem"
        bullet={<NamedIcon name={icon} size={BULLET_SIZE} color={`var(--mapire-${color})`} />}
      >
        <Group justify="space-between">
          <Text size="sm" fw={600} c={step.progress === 'upcoming' ? 'dimmed' : undefined}>
            {REPORT_STATUSES[step.status].label}
          </Text>
          {step.reachedAt !== null && (
            <Text size="xs" c="dimmed">
              {formatDateTime(step.reachedAt, now)}
            </Text>
          )}
        </Group>
        {step.notes.map((event) => (
          <Note key={event.id} event={event} now={now} />
        ))}
      </Timeline.Item>
    );
  }

  function renderTimeline(events) {
    const steps = buildReportTimeline(events);
    return (
      <Timeline
        role="list"
        aria-label={t('reports.detail.timeline')}
        active={steps.findLastIndex(({ progress }) => progress !== 'upcoming')}
        bulletSize={BULLET_SIZE}
        lineWidth={2}
        styles={TIMELINE_STYLES}
      >
        {steps.map(renderStep)}
      </Timeline>
    );
  }

  return <QueryContent query={eventsQuery}>{renderTimeline}</QueryContent>;
}
