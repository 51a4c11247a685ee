import { Group, Text, Title } from '@mantine/core';
import { IconTile } from '../../../components/NamedIcon.jsx';

/** The head of a side panel. `problem` is a result of `getProblem`. */
export function ProblemHeader({ problem, subtitle }) {
  return (
    <Group gap="sm" wrap="nowrap" pr="xl">
      <IconTile icon={problem.icon} tone={problem.tone} size={48} />
      <div>
        <Title order={2}>{problem.label}</Title>
        <Text size="xs" c="dimmed">
          {subtitle}
        </Text>
      </div>
    </Group>
  );
}
