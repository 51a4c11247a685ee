import { ActionIcon, Button, Paper, Stack, Text, Title } from '@mantine/core';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';

/**
 * Edits the array field `name` as one card per entry, which `renderEntry(path)` fills. Its texts
 * are under the locale key `keyPrefix`.
 */
export function FieldArraySection({
  control,
  name,
  keyPrefix,
  minCount = 0,
  maxCount,
  createEntry,
  renderEntry,
}) {
  const { t } = useTranslation('translation', { keyPrefix });
  const { fields, append, remove } = useFieldArray({ control, name });

  return (
    <Stack gap="xs">
      <div>
        <Title order={3}>{t('title')}</Title>
        <Text size="xs" c="dimmed">
          {t('hint')}
        </Text>
      </div>
      {fields.map(({ id }, index) => (
        <Paper
          key={id}
          withBorder
          p="sm"
          pos="relative"
          role="group"
          aria-label={t('entry', { position: index + 1 })}
        >
          <Stack gap="xs">{renderEntry(`${name}.${index}`)}</Stack>
          {fields.length > minCount && (
            <ActionIcon
              variant="subtle"
              color="error"
              pos="absolute"
              top={6}
              right={10}
              aria-label={t('remove', { position: index + 1 })}
              onClick={() => remove(index)}
            >
              <IoTrashOutline size={18} />
            </ActionIcon>
          )}
        </Paper>
      ))}
      {fields.length < maxCount && (
        <Button
          variant="light"
          leftSection={<IoAdd size={18} />}
          onClick={() => append(createEntry())}
        >
          {t('add')}
        </Button>
      )}
    </Stack>
  );
}
