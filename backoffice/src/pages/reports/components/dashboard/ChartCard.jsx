import { Grid, Group, Paper, Stack, Text, Title } from '@mantine/core';

/** A card of the dashboard's grid. `span` is its width in twelfths on a wide screen. */
export function ChartCard({ title, caption, action, span = 4, children }) {
  return (
    <Grid.Col span={{ base: 12, md: span }}>
      <Paper component="section" aria-label={title} withBorder p="md" h="100%">
        <Stack h="100%">
          <Group justify="space-between" align="flex-start" gap="xs">
            <div>
              <Title order={2} size="h3">
                {title}
              </Title>
              <Text size="xs" c="dimmed">
                {caption}
              </Text>
            </div>
            {action}
          </Group>
          {children}
        </Stack>
      </Paper>
    </Grid.Col>
  );
}

export function EmptyChart({ children }) {
  return (
    <Text size="sm" c="dimmed" ta="center" my="auto" py="xl">
      {children}
    </Text>
  );
}
