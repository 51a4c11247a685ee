import { Paper, Skeleton, Text } from '@mantine/core';
import { formatInteger } from '@mapire/domain/formats';
import { NO_VALUE } from '../utils/formatCount.js';

/** `value` is an integer or formatted text, undefined while it loads, or null if there is none. */
export function StatCard({ label, value, caption }) {
  return (
    <Paper withBorder px="md" py="sm" role="group" aria-label={label}>
      <Text size="xs" c="dimmed">
        {label}
      </Text>
      {value === undefined ? (
        <Skeleton height={28} width={64} mt={6} />
      ) : (
        <Text fz={26} fw={800} lh="34px">
          {typeof value === 'number' ? formatInteger(value) : (value ?? NO_VALUE)}
        </Text>
      )}
      {caption && (
        <Text size="xs" c="dimmed">
          {caption}
        </Text>
      )}
    </Paper>
  );
}
