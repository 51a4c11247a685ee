import { Group, Text, UnstyledButton } from '@mantine/core';

/** The first cell of a row. It is a button for the keyboard: its click bubbles to onRowClick. */
export function TitleCell({ leading, title, subtitle }) {
  return (
    <Group component={UnstyledButton} gap="sm" wrap="nowrap">
      {leading}
      <div>
        <Text size="sm" fw={600}>
          {title}
        </Text>
        <Text size="xs" c="dimmed">
          {subtitle}
        </Text>
      </div>
    </Group>
  );
}
