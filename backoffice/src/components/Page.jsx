import { Alert, CloseButton, Group, Stack, Title } from '@mantine/core';
import { useDocumentTitle, useNetwork } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import classes from './Page.module.css';

/** The frame of a page: `title`, `actions`, the content and an optional `panel` (a SidePanel). */
export function Page({ title, actions, panel, children }) {
  const { t } = useTranslation();
  const { online } = useNetwork();
  useDocumentTitle(`${title} · ${t('common.appName')}`);

  return (
    <div className={classes.page}>
      <Stack className={classes.content}>
        <Group justify="space-between" align="flex-start">
          <Title>{title}</Title>
          <Group gap="sm" align="flex-start">
            {actions}
          </Group>
        </Group>
        {!online && (
          <Alert color="warning" icon={<IoCloudOfflineOutline size={20} />}>
            {t('common.offline')}
          </Alert>
        )}
        {children}
      </Stack>
      {panel}
    </div>
  );
}

export function SidePanel({ label, onClose, children }) {
  const { t } = useTranslation();
  return (
    <section aria-label={label} className={classes.panel}>
      <CloseButton
        size="lg"
        aria-label={t('common.close')}
        onClick={onClose}
        className={classes.closeButton}
      />
      {children}
    </section>
  );
}
