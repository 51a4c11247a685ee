import { Alert, Button, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ABUSE_REASON_LABELS } from '@mapire/domain/chat';
import { useTranslation } from 'react-i18next';
import { IoSearchOutline } from 'react-icons/io5';
import { defineAbuseReportQuery } from '../../../api/admin.js';
import { ConfirmDialog } from '../../../components/ConfirmDialog.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { SidePanel } from '../../../components/Page.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useLiveQuery } from '../../../hooks/useLiveQuery.js';
import { AccountCard } from './AccountCard.jsx';
import { ReportedMessage } from './ReportedMessage.jsx';

function DismissButton({ abuseReportId }) {
  const { t } = useTranslation();
  const [isDialogOpen, dialog] = useDisclosure();
  const dismissal = useCallable('dismissAbuseReport', { onSuccess: dialog.close });

  return (
    <>
      <Button variant="default" size="md" mt="auto" onClick={dialog.open}>
        {t('admin.abuse.dismiss')}
      </Button>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('admin.abuse.dismissTitle')}
          message={t('admin.abuse.dismissMessage')}
          confirmLabel={t('admin.abuse.dismissConfirm')}
          mutation={dismissal}
          onConfirm={() => dismissal.mutate({ abuseReportId })}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

function AbuseReportContent({ abuseReport }) {
  const { t } = useTranslation();
  const { id, reason, reporterName, reportedUserId, message, status } = abuseReport;

  return (
    <>
      <div>
        <Title order={2}>{ABUSE_REASON_LABELS[reason]}</Title>
        <Text size="xs" c="dimmed" pr="xl">
          {t('admin.abuse.reportedBy', { name: reporterName ?? t('admin.account.deleted') })}
        </Text>
      </div>
      <ReportedMessage message={message} />
      <Text size="xs" c="dimmed">
        {t('admin.abuse.privacyNote')}
      </Text>
      <Title order={3}>{t('admin.abuse.sender')}</Title>
      <AccountCard userId={reportedUserId} />
      {status === 'open' ? (
        <DismissButton abuseReportId={id} />
      ) : (
        <Alert color="neutral" role="status">
          {t(`admin.abuse.outcomes.${status}`)}
        </Alert>
      )}
    </>
  );
}

export function AbuseReportPanel({ abuseReportId, onClose }) {
  const { t } = useTranslation();
  const abuseReportQuery = useLiveQuery(defineAbuseReportQuery(abuseReportId));

  function renderContent(abuseReport) {
    if (abuseReport) return <AbuseReportContent abuseReport={abuseReport} />;
    return (
      <EmptyState
        icon={IoSearchOutline}
        title={t('admin.abuse.notFoundTitle')}
        message={t('admin.abuse.notFoundMessage')}
      />
    );
  }

  return (
    <SidePanel label={t('admin.abuse.panelLabel')} onClose={onClose}>
      <QueryContent query={abuseReportQuery}>{renderContent}</QueryContent>
    </SidePanel>
  );
}
