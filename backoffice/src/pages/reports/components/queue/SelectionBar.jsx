import { ActionBar, Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

// Above a notification, which appears at the bottom centre too.
const POSITION = { bottom: 84, left: 0, right: 0 };

export function SelectionBar({ count, onChangeStatus, onClear }) {
  const { t } = useTranslation();
  return (
    <ActionBar
      opened={count > 0}
      onClose={onClear}
      aria-label={t('reports.selection.label')}
      position={POSITION}
      shadow="xl"
      radius="lg"
      zIndex="var(--mantine-z-index-app)"
    >
      <Text size="sm" fw={600} px="xs">
        {t('reports.selection.count', { count })}
      </Text>
      <Button onClick={onChangeStatus}>{t('reports.selection.changeStatus')}</Button>
      <ActionBar.CloseButton size="lg" aria-label={t('reports.selection.clear')} />
    </ActionBar>
  );
}
