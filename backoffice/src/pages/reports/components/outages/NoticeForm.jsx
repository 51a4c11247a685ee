import { Button, Group, Stack, Text, Textarea } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { getParish } from '@mapire/domain/areas';
import { NOTICE_MAX_LENGTH, outageNoticeSchema } from '@mapire/domain/outages';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from '../../../../components/ErrorAlert.jsx';
import { FormField } from '../../../../components/FormField.jsx';
import { useCallable } from '../../../../hooks/useCallable.js';
import { useSavedDraft } from '../../../../hooks/useSavedDraft.js';
import { useSchemaForm } from '../../../../hooks/useSchemaForm.js';
import { readDraft, removeDraft } from '../../../../utils/drafts.js';

export function NoticeForm({ outage }) {
  const { t } = useTranslation();
  const parishName = getParish(outage.parishId).name;
  const { control, handleSubmit, reset } = useSchemaForm(outageNoticeSchema, {
    text: readDraft(outage.id),
  });
  const typedText = useSavedDraft({ control, name: 'text', draftKey: outage.id });
  const publication = useCallable('publishOutageNotice', {
    onSuccess() {
      removeDraft(outage.id);
      reset({ text: '' });
      notifications.show({ message: t('outages.notice.published', { parishName }) });
    },
  });

  return (
    <Stack
      component="form"
      gap={8}
      onSubmit={handleSubmit(({ text }) => publication.mutate({ outageId: outage.id, text }))}
    >
      <FormField
        component={Textarea}
        control={control}
        name="text"
        label={t('outages.notice.label')}
        description={t('outages.notice.description', { parishName })}
        placeholder={t('outages.notice.placeholder')}
        rows={4}
      />
      <ErrorAlert error={publication.error} />
      <Group justify="space-between" align="flex-start">
        <Text size="xs" c="dimmed">{`${typedText.length}/${NOTICE_MAX_LENGTH}`}</Text>
        <Button type="submit" variant="light" loading={publication.isPending}>
          {t('outages.notice.publish')}
        </Button>
      </Group>
    </Stack>
  );
}
