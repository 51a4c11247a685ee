import { Group, Stack, Text } from '@mantine/core';

/** Renders the summary rows that `@mapire/domain/orders` lists. `isTotal` emphasises a row. */
export function AmountRows({ rows }) {
  return (
    <Stack gap={4}>
      {rows.map(({ label, caption, value, isTotal }) => (
        <Group key={label} justify="space-between" align="flex-start" wrap="nowrap">
          <div>
            <Text size="sm" fw={isTotal ? 700 : 400}>
              {label}
            </Text>
            <Text size="xs" c="dimmed">
              {caption}
            </Text>
          </div>
          <Text size="sm" fw={isTotal ? 700 : 600} flex="none">
            {value}
          </Text>
        </Group>
      ))}
    </Stack>
  );
}
