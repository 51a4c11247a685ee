import { Alert, CloseButton, Group, Stack, Title } from '@mantine/core';
import { useDocumentTitle, useNetwork } from '@mantine/hooks';
import { useEffect, useRef, useState } from 'react';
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
        <Group justify="space-between" align="flex-start" mih={36}>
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

/** Takes the focus when it opens and returns it when it closes. Escape closes it. */
export function SidePanel({ label, onClose, children }) {
  const { t } = useTranslation();
  const panelRef = useRef(null);
  const [openerElement] = useState(() => document.activeElement);

  useEffect(() => panelRef.current.focus({ preventScroll: true }), []);

  function closePanel() {
    openerElement.focus({ preventScroll: true });
    onClose();
  }

  // React also bubbles the keys of a dialog or a menu that the panel renders in a portal.
  function closeOnEscape({ key, target }) {
    const isInPanel = panelRef.current.contains(target);
    if (key === 'Escape' && isInPanel && !target.matches('input, textarea')) closePanel();
  }

  return (
    <section
      ref={panelRef}
      tabIndex={-1}
      aria-label={label}
      className={classes.panel}
      onKeyDown={closeOnEscape}
    >
      <CloseButton
        size="lg"
        aria-label={t('common.close')}
        onClick={closePanel}
        className={classes.closeButton}
      />
      {children}
    </section>
  );
}

/** The actions of a SidePanel, which stay in view while the rest of it scrolls. */
export function PanelFooter({ children }) {
  return (
    <Stack gap="sm" className={classes.panelFooter}>
      {children}
    </Stack>
  );
}
