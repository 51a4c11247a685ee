import { Checkbox, Stack } from '@mantine/core';
import { ROLE_LABELS, ROLES } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/FormField.jsx';

export function RolesField({ control }) {
  const { t } = useTranslation();
  return (
    <FormField
      component={Checkbox.Group}
      control={control}
      name="roles"
      label={t('admin.staff.roles')}
      description={t('admin.staff.rolesHint')}
    >
      <Stack my="md">
        {ROLES.map((role) => (
          <Checkbox
            key={role}
            value={role}
            radius="sm"
            label={ROLE_LABELS[role]}
            description={t(`admin.staff.roleDescriptions.${role}`)}
          />
        ))}
      </Stack>
    </FormField>
  );
}
