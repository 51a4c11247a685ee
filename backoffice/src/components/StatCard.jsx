import { Paper, Skeleton, Text } from '@mantine/core';

/** `value` is undefined while it loads. */
export function StatCard({ label, value }) {
  return (
    <Paper withBorder px="md" py="sm" role="group" aria-label={label}>
      <Text size="xs" c="dimmed">
        {label}
      </Text>
      {value === undefined ? (
        <Skeleton height={28} width={64} mt={6} />
      ) : (
        <Text fz={26} fw={800} lh="34px">
          {value}
        </Text>
      )}
    </Paper>
  );
}
