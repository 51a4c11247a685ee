import { Anchor, Box, Popover, Textarea } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../../components/FormField.jsx';
import { NoteTemplateList } from './NoteTemplateList.jsx';

function NoteInput({ value, onChange, ...textareaProps }) {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);

  function appendTemplate(text) {
    onChange([value.trim(), text].filter(Boolean).join(' '));
    setIsListOpen(false);
  }

  return (
    <Box pos="relative">
      <Popover
        opened={isListOpen}
        onChange={setIsListOpen}
        position="top-end"
        middlewares={{ shift: { crossAxis: true } }}
        width={352}
        shadow="md"
        trapFocus
        returnFocus
      >
        <Popover.Target>
          <Anchor
            component="button"
            type="button"
            size="sm"
            fw={600}
            pos="absolute"
            top={2}
            right={0}
            onClick={() => setIsListOpen(!isListOpen)}
          >
            {t('reports.templates.label')}
          </Anchor>
        </Popover.Target>
        <Popover.Dropdown p={0}>
          <NoteTemplateList note={value} onSelect={appendTemplate} />
        </Popover.Dropdown>
      </Popover>
      <Textarea
        rows={3}
        labelProps={{ mb: 4 }}
        value={value}
        onChange={onChange}
        {...textareaProps}
      />
    </Box>
  );
}

/** The `note` field of a form, with the templates. */
export function NoteField(props) {
  return <FormField component={NoteInput} name="note" {...props} />;
}
