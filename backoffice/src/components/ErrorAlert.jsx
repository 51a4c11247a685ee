import { Alert, Text } from '@mantine/core';
import { translateError } from '@mapire/domain/errors';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline } from 'react-icons/io5';

export function ErrorAlert({ error, children }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Alert color="error" icon={<IoAlertCircleOutline size={20} />} p="sm">
      <Text size="sm">{translateError(t, error)}</Text>
      {children}
    </Alert>
  );
}
