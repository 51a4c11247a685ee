import { Chip, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** A single choice among `statuses`, whose labels are under the locale key `labelKeyPrefix`. */
export function StatusFilter({ statuses, labelKeyPrefix, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Chip.Group value={value} onChange={onChange}>
      <Group role="radiogroup" aria-label={t('admin.status')} gap="xs">
        {statuses.map((status) => (
          <Chip key={status} value={status} size="md">
            {t(`${labelKeyPrefix}.${status}`)}
          </Chip>
        ))}
      </Group>
    </Chip.Group>
  );
}
