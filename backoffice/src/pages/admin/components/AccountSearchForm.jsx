import { Button, Group } from '@mantine/core';
import { findAccountSchema } from '@mapire/domain/admin';
import { useTranslation } from 'react-i18next';
import { IoSearchOutline } from 'react-icons/io5';
import { FormField } from '../../../components/FormField.jsx';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';

export function AccountSearchForm({ isBusy, onSearch }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(findAccountSchema, { identifier: '' });

  return (
    <Group
      component="form"
      role="search"
      gap="xs"
      align="flex-start"
      onSubmit={handleSubmit(({ identifier }) => onSearch(identifier))}
    >
      <FormField
        control={control}
        name="identifier"
        aria-label={t('admin.accounts.identifier')}
        placeholder={t('admin.accounts.identifier')}
        leftSection={<IoSearchOutline size={18} />}
        autoComplete="off"
        w={280}
      />
      <Button type="submit" loading={isBusy}>
        {t('admin.accounts.search')}
      </Button>
    </Group>
  );
}
