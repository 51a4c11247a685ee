import { Grid, Skeleton } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const ROWS = [
  { height: 96, spans: [3, 3, 3, 3] },
  { height: 320, spans: [8, 4] },
  { height: 320, spans: [4, 4, 4] },
];

export function DashboardSkeleton() {
  const { t } = useTranslation();
  const cards = ROWS.flatMap(({ height, spans }) => spans.map((span) => ({ height, span })));
  return (
    <Grid role="progressbar" aria-label={t('common.loading')} gap="sm">
      {cards.map(({ height, span }, index) => (
        <Grid.Col key={index} span={{ base: 12, md: span }}>
          <Skeleton height={height} radius="lg" />
        </Grid.Col>
      ))}
    </Grid>
  );
}
