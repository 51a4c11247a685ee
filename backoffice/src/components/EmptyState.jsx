import { Stack, Text, ThemeIcon, Title } from '@mantine/core';

export function EmptyState({ icon: Icon, tone = 'primary', title, message, children }) {
  return (
    <Stack align="center" gap="xs" py={48} px="md" ta="center">
      <ThemeIcon variant="light" color={tone} size={72} radius="xl" mb="xs">
        <Icon size={34} />
      </ThemeIcon>
      <Title order={2}>{title}</Title>
      <Text c="dimmed" size="sm" maw={420} mb="xs" style={{ textWrap: 'balance' }}>
        {message}
      </Text>
      {children}
    </Stack>
  );
}
