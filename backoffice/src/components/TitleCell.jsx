import { Box, Group, Text, UnstyledButton } from '@mantine/core';

const MAX_TEXT_WIDTH = 360;

/** The first cell of a row. It is a button for the keyboard: its click bubbles to onRowClick. */
export function TitleCell({ leading, title, subtitle }) {
  return (
    <Group component={UnstyledButton} gap="sm" wrap="nowrap">
      {leading}
      <Box maw={MAX_TEXT_WIDTH} style={{ overflowWrap: 'break-word' }}>
        <Text size="sm" fw={600}>
          {title}
        </Text>
        <Text size="xs" c="dimmed">
          {subtitle}
        </Text>
      </Box>
    </Group>
  );
}
