import { ABUSE_REASON_LABELS, reportAbuseSchema } from '@mapire/domain/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportAbuse } from '../../../../api/chat';
import { Button } from '../../../../components/Button';
import { RowGroup } from '../../../../components/Card';
import { ChipGroup } from '../../../../components/ChipGroup';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { Field } from '../../../../components/Field';
import { IconText } from '../../../../components/IconText';
import { SheetPanel } from '../../../../components/Sheet';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useDependencies } from '../../../../context/DependenciesContext';
import { useShowToast } from '../../../../context/ToastContext';
import { useAction } from '../../../../hooks/useAction';
import { useFormField, useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useConversationContext } from '../../ConversationContext';
import { useBlocking } from '../../hooks/useBlocking';
import { Quote } from '../Quote';

const REASON_OPTIONS = Object.entries(ABUSE_REASON_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function AbuseReportPanel({ message, onClose }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const { conversationId, peer } = useConversationContext();
  const showToast = useShowToast();
  const { blockPeer } = useBlocking(peer);
  const [shouldBlock, setShouldBlock] = useState(!peer.isBlocked);
  const { control, handleSubmit } = useSchemaForm(reportAbuseSchema, {
    conversationId,
    messageId: message.id,
    reason: null,
  });
  const { value, onChange, error } = useFormField(control, 'reason');

  const reporting = useAction(async (input) => {
    await reportAbuse(backend, input);
    if (shouldBlock) await blockPeer();
    onClose();
    showToast({ message: t('chat.abuse.sent') });
  });

  const reasonLabel = t('chat.abuse.reasonLabel');
  return (
    <SheetPanel onClose={onClose} title={t('chat.abuse.title')}>
      <Quote message={message} />
      <Field label={reasonLabel} error={error}>
        <ChipGroup label={reasonLabel} options={REASON_OPTIONS} value={value} onChange={onChange} />
      </Field>
      {!peer.isBlocked && (
        <RowGroup>
          <SwitchRow
            title={t('chat.abuse.alsoBlock')}
            value={shouldBlock}
            onChange={setShouldBlock}
          />
        </RowGroup>
      )}
      <IconText icon="lock-closed-outline">{t('chat.abuse.explanation')}</IconText>
      <ErrorBanner error={reporting.error} />
      <Button
        variant="destructive"
        label={t('chat.abuse.submit')}
        isBusy={reporting.isPending}
        onPress={handleSubmit(reporting.run)}
      />
    </SheetPanel>
  );
}
