import { ActionIcon, Button, Group, Paper, Stack, Text, Title, Tooltip } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { MAX_LESSON_COUNT } from '@mapire/domain/courses';
import { useIsMutating } from '@tanstack/react-query';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoArrowDown, IoArrowUp, IoTrashOutline } from 'react-icons/io5';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { VideoField } from './VideoField.jsx';

function LessonAction({ icon: Icon, label, ...props }) {
  return (
    <Tooltip label={label}>
      <ActionIcon variant="default" size="input-sm" aria-label={label} {...props}>
        <Icon size={18} />
      </ActionIcon>
    </Tooltip>
  );
}

function LessonCard({ control, lessons, index }) {
  const { t } = useTranslation();
  // A video that is still loading is written to its lesson by index, so the order must hold.
  const isOrderLocked = useIsMutating() > 0;
  const hasVideo = Boolean(useWatch({ control, name: `lessons.${index}.video` }));
  const [isRemovalDialogOpen, removalDialog] = useDisclosure();
  const number = index + 1;
  const removeLesson = () => lessons.remove(index);

  return (
    <Paper withBorder p="sm" role="group" aria-label={t('content.courses.lesson', { number })}>
      <Group gap={6} mb="xs" align="flex-start" wrap="nowrap">
        <FormField
          control={control}
          name={`lessons.${index}.title`}
          aria-label={t('content.courses.lessonTitle', { number })}
          placeholder={t('content.courses.lessonTitle', { number })}
          leftSection={
            <Text size="sm" fw={700} c="brand">
              {number}
            </Text>
          }
          flex={1}
        />
        <LessonAction
          icon={IoArrowUp}
          label={t('content.courses.moveUp')}
          disabled={isOrderLocked || index === 0}
          onClick={() => lessons.move(index, index - 1)}
        />
        <LessonAction
          icon={IoArrowDown}
          label={t('content.courses.moveDown')}
          disabled={isOrderLocked || number === lessons.fields.length}
          onClick={() => lessons.move(index, index + 1)}
        />
        <LessonAction
          icon={IoTrashOutline}
          label={t('content.courses.removeLesson')}
          disabled={isOrderLocked}
          onClick={hasVideo ? removalDialog.open : removeLesson}
        />
      </Group>
      <VideoField control={control} name={`lessons.${index}.video`} />
      {isRemovalDialogOpen && (
        <ConfirmDialog
          isDestructive
          title={t('content.courses.removeLessonTitle', { number })}
          message={t('content.courses.removeLessonMessage')}
          confirmLabel={t('content.courses.confirmRemoveLesson')}
          onConfirm={removeLesson}
          onClose={removalDialog.close}
        />
      )}
    </Paper>
  );
}

export function LessonFields({ control }) {
  const { t } = useTranslation();
  const lessons = useFieldArray({ control, name: 'lessons' });

  return (
    <Stack gap="sm" mt="xs">
      <div>
        <Title order={3}>{t('content.courses.lessons')}</Title>
        <Text size="xs" c="dimmed">
          {t('content.courses.lessonsHint')}
        </Text>
      </div>
      {lessons.fields.map((field, index) => (
        <LessonCard key={field.id} control={control} lessons={lessons} index={index} />
      ))}
      {lessons.fields.length < MAX_LESSON_COUNT ? (
        <Button
          variant="light"
          leftSection={<IoAdd size={18} />}
          onClick={() => lessons.append({ id: crypto.randomUUID(), title: '', video: null })}
        >
          {t('content.courses.addLesson')}
        </Button>
      ) : (
        <Text size="sm" c="dimmed">
          {t('content.courses.lessonLimit', { maxCount: MAX_LESSON_COUNT })}
        </Text>
      )}
    </Stack>
  );
}
