import { Paper, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import classes from './PreviewLayout.module.css';

/** The `width` of a FormDrawer that holds a PreviewLayout. */
export const PREVIEW_LAYOUT_WIDTH = 1020;

/** Puts a form's fields (`children`) beside its `settings` and a `preview` of what the app shows. */
export function PreviewLayout({ settings, preview, children }) {
  const { t } = useTranslation();
  return (
    <div className={classes.columns}>
      <Stack>{children}</Stack>
      <Stack className={classes.sidebar}>
        <Paper withBorder p="md">
          {settings}
        </Paper>
        <Stack component="section" aria-label={t('forms.preview')} gap={4}>
          <Text size="sm" fw={600}>
            {t('forms.preview')}
          </Text>
          <Paper withBorder className={classes.preview}>
            {preview}
          </Paper>
        </Stack>
      </Stack>
    </div>
  );
}
