import { AreaChart, BarChart } from '@mantine/charts';
import { SegmentedControl } from '@mantine/core';
import { formatInteger, formatShortDate } from '@mapire/domain/formats';
import { getCaracasDayStart, HOUR_MS } from '@mapire/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAverageDuration } from '../../statisticFormats.js';
import { ChartCard, EmptyChart } from './ChartCard.jsx';

const DURATION_LABEL_KEYS = {
  averageFirstResponseMs: 'dashboard.firstResponse',
  averageResolutionMs: 'dashboard.resolution',
};

const AXIS_PROPS = {
  dataKey: 'label',
  tickLine: 'none',
  strokeDasharray: '0',
  gridColor: 'var(--mapire-border)',
  gridProps: { syncWithTicks: true },
  textColor: 'var(--mapire-textSecondary)',
  xAxisProps: { minTickGap: 16, interval: 'equidistantPreserveStart' },
  yAxisProps: { width: 48, allowDecimals: false, niceTicks: 'snap125', padding: { top: 12 } },
};

function formatDay(date) {
  const dayStartMs = getCaracasDayStart(date);
  return formatShortDate(dayStartMs, dayStartMs);
}

export function DailyReportChart({ days }) {
  const { t } = useTranslation();
  const period = { fromDate: formatDay(days[0].date), toDate: formatDay(days.at(-1).date) };
  return (
    <ChartCard span={8} title={t('dashboard.byDay')} caption={t('dashboard.byDayCaption', period)}>
      <BarChart
        {...AXIS_PROPS}
        h={236}
        data={days.map(({ date, reportCount }) => ({ label: formatDay(date), reportCount }))}
        series={[{ name: 'reportCount', label: t('dashboard.received'), color: 'brand.6' }]}
        valueFormatter={formatInteger}
        barProps={{ radius: [6, 6, 0, 0] }}
        maxBarWidth={36}
      />
    </ChartCard>
  );
}

export function DailyDurationChart({ days }) {
  const { t } = useTranslation();
  const [field, setField] = useState('averageFirstResponseMs');
  // In hours, so that the axis picks round durations for its ticks.
  const points = days.map((day) => ({
    label: formatDay(day.date),
    hours: day[field] === null ? null : day[field] / HOUR_MS,
  }));

  return (
    <ChartCard title={t('dashboard.durations')} caption={t('dashboard.durationsCaption')}>
      <SegmentedControl
        aria-label={t('dashboard.durations')}
        size="xs"
        data={Object.entries(DURATION_LABEL_KEYS).map(([value, labelKey]) => ({
          value,
          label: t(labelKey),
        }))}
        value={field}
        onChange={setField}
      />
      {points.every(({ hours }) => hours === null) ? (
        <EmptyChart>{t('dashboard.noData')}</EmptyChart>
      ) : (
        <AreaChart
          {...AXIS_PROPS}
          h={176}
          data={points}
          series={[{ name: 'hours', label: t(DURATION_LABEL_KEYS[field]), color: 'brand.6' }]}
          valueFormatter={(hours) => formatAverageDuration(hours * HOUR_MS)}
        />
      )}
    </ChartCard>
  );
}
