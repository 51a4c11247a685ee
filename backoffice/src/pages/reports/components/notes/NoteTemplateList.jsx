import {
  ActionIcon,
  Button,
  Divider,
  Group,
  NavLink,
  ScrollArea,
  Stack,
  Text,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { noteSchema } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';
import { defineNoteTemplatesQuery } from '../../../../api/reports.js';
import { ErrorAlert } from '../../../../components/ErrorAlert.jsx';
import { useCallable } from '../../../../hooks/useCallable.js';
import { useLiveQuery } from '../../../../hooks/useLiveQuery.js';

function SectionLabel({ children }) {
  return (
    <Text size="xs" fw={600} c="dimmed" px="sm" pt="xs" pb={2}>
      {children}
    </Text>
  );
}

function TemplateButton({ text, onSelect }) {
  return (
    <NavLink
      component="button"
      type="button"
      bdrs="md"
      py={6}
      label={text}
      onClick={() => onSelect(text)}
    />
  );
}

// The question is inline: a dialog would close the popover that holds this list.
function TeamTemplate({ template, onSelect, deletion }) {
  const { t } = useTranslation();
  const [isConfirming, confirmation] = useDisclosure();

  return (
    <div>
      <Group gap={0} wrap="nowrap">
        <TemplateButton text={template.text} onSelect={onSelect} />
        <ActionIcon
          variant="subtle"
          color="neutral"
          size="lg"
          aria-label={t('reports.templates.deleteLabel')}
          aria-expanded={isConfirming}
          onClick={confirmation.toggle}
        >
          <IoTrashOutline size={18} />
        </ActionIcon>
      </Group>
      {isConfirming && (
        <Button
          size="xs"
          color="error"
          mx="sm"
          mb="xs"
          loading={deletion.isPending}
          onClick={() => deletion.mutate({ templateId: template.id })}
        >
          {t('reports.templates.delete')}
        </Button>
      )}
    </div>
  );
}

/** The team's saved notes and the built-in ones. `note` is the text that can be saved. */
export function NoteTemplateList({ note, onSelect }) {
  const { t } = useTranslation();
  const { data: teamTemplates = [], error: loadError } = useLiveQuery(defineNoteTemplatesQuery());
  const creation = useCallable('saveNoteTemplate');
  const deletion = useCallable('deleteNoteTemplate');

  return (
    <>
      <ScrollArea.Autosize mah="45dvh" type="auto" offsetScrollbars="y" scrollbarSize={8} p={4}>
        {teamTemplates.length > 0 && <SectionLabel>{t('reports.templates.team')}</SectionLabel>}
        {teamTemplates.map((template) => (
          <TeamTemplate
            key={template.id}
            template={template}
            onSelect={onSelect}
            deletion={deletion}
          />
        ))}
        {t('reports.templates.builtIn', { returnObjects: true }).map(({ label, texts }) => (
          <div key={label}>
            <SectionLabel>{label}</SectionLabel>
            {texts.map((text) => (
              <TemplateButton key={text} text={text} onSelect={onSelect} />
            ))}
          </div>
        ))}
      </ScrollArea.Autosize>
      <Divider />
      <Stack gap={4} p={4}>
        <ErrorAlert error={creation.error ?? deletion.error ?? loadError} />
        <Button
          variant="subtle"
          leftSection={<IoAdd size={18} />}
          disabled={!noteSchema.safeParse(note).success}
          loading={creation.isPending}
          onClick={() => creation.mutate({ text: note })}
        >
          {t('reports.templates.save')}
        </Button>
      </Stack>
    </>
  );
}
