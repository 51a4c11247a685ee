import { Group, Text } from '@mantine/core';

export function Fact({ icon: Icon, children }) {
  return (
    <Group gap={8} wrap="nowrap" align="flex-start" c="dimmed">
      <Icon aria-hidden size={18} />
      <Text size="xs" flex={1}>
        {children}
      </Text>
    </Group>
  );
}
