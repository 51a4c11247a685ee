import { DonutChart } from '@mantine/charts';
import { ColorSwatch, Group, Stack, Text } from '@mantine/core';
import { formatInteger } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { buildCountValues } from '../../statisticFormats.js';
import { ChartCard, EmptyChart } from './ChartCard.jsx';

export function ConfirmationChart({ statistics: { resolvedCount, fixedCount, notFixedCount } }) {
  const { t } = useTranslation();
  const segments = [
    { name: t('dashboard.answers.fixed'), value: fixedCount, color: 'var(--mapire-success)' },
    { name: t('dashboard.answers.notFixed'), value: notFixedCount, color: 'var(--mapire-orange)' },
    {
      name: t('dashboard.answers.unanswered'),
      value: resolvedCount - fixedCount - notFixedCount,
      color: 'var(--mapire-border)',
    },
  ];

  return (
    <ChartCard title={t('dashboard.answers.title')} caption={t('dashboard.answers.caption')}>
      {resolvedCount === 0 ? (
        <EmptyChart>{t('dashboard.noData')}</EmptyChart>
      ) : (
        <>
          <DonutChart
            data={segments}
            chartLabel={t('dashboard.resolvedCount', buildCountValues(resolvedCount))}
            size={144}
            thickness={18}
            strokeWidth={2}
            startAngle={90}
            endAngle={-270}
            withTooltip={false}
            mx="auto"
          />
          <Stack role="list" gap={4}>
            {segments.map(({ name, value, color }) => (
              <Group key={name} role="listitem" gap={8}>
                <ColorSwatch color={color} size={12} withShadow={false} />
                <Text size="sm" flex={1}>
                  {name}
                </Text>
                <Text size="sm" fw={700}>
                  {formatInteger(value)}
                </Text>
              </Group>
            ))}
          </Stack>
        </>
      )}
    </ChartCard>
  );
}
